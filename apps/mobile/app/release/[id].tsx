export { ReleaseScreen as default } from "@/components/releases/releaseScreen";
