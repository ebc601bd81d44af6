import type { AudioPlaylist } from "@/lib/player/nativeAudio";
import type { Condition, Reading } from "@/lib/player/reading";
import { mediaElementOf } from "./mediaElement.web";

function conditionOf(media: HTMLAudioElement): Condition {
  if (media.error) return "failed";
  if (media.readyState === media.HAVE_NOTHING) return "opening";
  return media.readyState < media.HAVE_FUTURE_DATA ? "buffering" : "ready";
}

const failedWhilePlaying = new WeakSet<HTMLAudioElement>();

/** An element that failed before its turn stays paused though nobody paused it. */
function isPlaying(media: HTMLAudioElement): boolean | null {
  if (media.ended) return null;
  if (!media.error) return !media.paused;
  if (!media.paused) failedWhilePlaying.add(media);
  return media.paused && failedWhilePlaying.has(media) ? false : null;
}

export function readPlaylist(playlist: AudioPlaylist): Reading {
  const media = mediaElementOf(playlist);
  return {
    index: playlist.currentIndex,
    positionSec: playlist.currentTime,
    condition: media ? conditionOf(media) : "stopped",
    playing: media && isPlaying(media),
  };
}
