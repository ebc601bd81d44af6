export { CoverArtScreen as default } from "@/components/coverArt/coverArtScreen";
