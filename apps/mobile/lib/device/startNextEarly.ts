import type { AudioPlaylist } from "@/lib/player/nativeAudio";

/** A phone's playlist joins its tracks by itself; see the web twin. */
export function startNextEarly(_playlist: AudioPlaylist | null): void {}
