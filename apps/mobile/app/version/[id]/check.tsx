export { VersionCheckScreen as default } from "@/components/masterCheck/masterCheckScreens";
