export { ProjectCheckScreen as default } from "@/components/masterCheck/masterCheckScreens";
