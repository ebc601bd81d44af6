export { VersionScreen as default } from "@/components/versions/versionScreen";
