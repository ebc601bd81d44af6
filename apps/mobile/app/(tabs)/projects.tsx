export { ProjectsScreen as default } from "@/components/projects/projectsScreen";
