export { ReleasesScreen as default } from "@/components/releases/releasesScreen";
