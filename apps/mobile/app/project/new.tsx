export { NewProjectScreen as default } from "@/components/projects/newProjectScreen";
