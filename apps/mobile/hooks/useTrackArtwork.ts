import { useOnline } from "@/lib/api/connection";
import type { Track, TrackLinks } from "@/lib/player/track";
import { useKeptFiles } from "@/stores/keptStore";

/** The track's picture; offline, the one that was kept with it. */
export function useTrackArtwork(
  track: Track,
  size: keyof Pick<TrackLinks, "artworkUrl" | "thumbnailUrl">,
): string | null | undefined {
  const kept = useKeptFiles(({ uris }) => uris[track.id]?.artwork);
  const url = track.links?.[size];
  return useOnline() ? (url ?? kept) : (kept ?? url);
}
