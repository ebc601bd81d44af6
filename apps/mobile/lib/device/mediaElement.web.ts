import type { AudioPlaylist } from "@/lib/player/nativeAudio";

/** Private to expo-audio's web playlist. The browser tests fail if they move. */
type Elements = Record<"_currentMedia" | "_nextMedia", HTMLAudioElement | null>;

/**
 * expo-audio's web status reads the same for a pause and for an error, and
 * says "buffering" all through a preloaded track. Its element tells the truth.
 */
export function mediaElementOf(
  playlist: AudioPlaylist,
): HTMLAudioElement | null {
  return (playlist as unknown as Elements)._currentMedia;
}

export function nextMediaElementOf(
  playlist: AudioPlaylist,
): HTMLAudioElement | null {
  return (playlist as unknown as Elements)._nextMedia;
}
