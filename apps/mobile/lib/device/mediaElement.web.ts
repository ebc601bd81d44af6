import type { AudioPlaylist } from "@/lib/player/nativeAudio";

/**
 * expo-audio's web status reads the same for a pause and for an error, and
 * says "buffering" all through a preloaded track. Its element tells the truth.
 */
export function mediaElementOf(
  playlist: AudioPlaylist,
): HTMLAudioElement | null {
  return (playlist as unknown as { _currentMedia: HTMLAudioElement | null })
    ._currentMedia;
}
