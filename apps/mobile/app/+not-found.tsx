export { NotFoundScreen as default } from "@/components/root/notFoundScreen";
