export { EditProjectScreen as default } from "@/components/projects/editProjectScreen";
