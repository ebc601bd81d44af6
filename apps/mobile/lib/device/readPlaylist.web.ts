import type { AudioPlaylist } from "@/lib/player/nativeAudio";
import type { Condition, Reading } from "@/lib/player/reading";
import { mediaElementOf } from "./mediaElement.web";

function conditionOf(media: HTMLAudioElement): Condition {
  if (media.error) return "failed";
  if (media.readyState === media.HAVE_NOTHING) return "opening";
  return media.readyState < media.HAVE_FUTURE_DATA ? "buffering" : "ready";
}

export function readPlaylist(playlist: AudioPlaylist): Reading {
  const media = mediaElementOf(playlist);
  return {
    index: playlist.currentIndex,
    positionSec: playlist.currentTime,
    condition: media ? conditionOf(media) : "stopped",
    playing: !media || media.error || media.ended ? null : !media.paused,
  };
}
