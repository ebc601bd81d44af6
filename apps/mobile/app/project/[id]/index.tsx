export { ProjectScreen as default } from "@/components/history/projectScreen";
