export { PublishScreen as default } from "@/components/feed/publishScreen";
