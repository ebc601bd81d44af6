import { Platform } from "react-native";

import type { AudioPlaylist } from "@/lib/player/nativeAudio";
import type { Condition, Reading } from "@/lib/player/reading";

function conditionOf({
  isLoaded,
  isBuffering,
  duration,
}: AudioPlaylist["currentStatus"]): Condition {
  if (isLoaded) return isBuffering ? "buffering" : "ready";
  // ExoPlayer's idle state is the only one that is neither of the two.
  if (Platform.OS === "android" && !isBuffering) return "stopped";
  return Platform.OS === "android" && duration > 0 ? "buffering" : "opening";
}

export function readPlaylist(playlist: AudioPlaylist): Reading {
  const status = playlist.currentStatus;
  const condition = conditionOf(status);
  return {
    index: status.currentIndex,
    // AVPlayerItem's time is NaN until the item is ready.
    positionSec: status.currentTime || 0,
    condition,
    playing: condition === "ready" ? status.playing : null,
  };
}
