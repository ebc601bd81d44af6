export { DeletedVersionsScreen as default } from "@/components/history/deletedVersionsScreen";
