import type { CollectionType } from "@mixver/contract/collections";

export const TYPE_NAMES: Record<CollectionType, string> = {
  album: "Album",
  ep: "EP",
  playlist: "Playlist",
};
