import type { AudioPlaylist } from "@/lib/player/nativeAudio";
import { mediaElementOf, nextMediaElementOf } from "./mediaElement.web";

/** Less than an element needs to sound after play(), which is 75 ms on Linux. */
const LEAD_MS = 45;
const LONGEST_TICK_MS = 600;

let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * The web playlist starts a track only once the last has ended, which leaves a
 * gap. Called on every status, this starts it just before, or calls that off.
 */
export function startNextEarly(playlist: AudioPlaylist | null): void {
  clearTimeout(timer);
  const media = playlist && mediaElementOf(playlist);
  const next = playlist && nextMediaElementOf(playlist);
  if (!media || !next || media.ended) return;
  const leftMs = (media.duration - media.currentTime) * 1000;
  const isRunning = !media.paused && media.readyState >= media.HAVE_FUTURE_DATA;
  if (isRunning && leftMs < LONGEST_TICK_MS && playlist.loop !== "single") {
    // If this is refused, the playlist still starts the track at the end.
    timer = setTimeout(() => next.play().catch(() => {}), leftMs - LEAD_MS);
  } else if (!next.paused) {
    next.pause();
    next.currentTime = 0;
  }
}
