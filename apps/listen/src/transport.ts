import { formatTime } from "@mixver/audio/time";

import type { Composer } from "./composer";
import { byId } from "./dom";
import type { LiveMix } from "./liveMix";
import type { Playback } from "./playback";

const TAKES_SPACE = "input, textarea, button";

export function mountTransport(
  playback: Playback,
  composer: Composer,
  live: LiveMix,
): void {
  const { audio } = playback;
  const button = byId("play");
  const elapsed = byId("elapsed");
  const problem = byId("playback-problem");

  byId("duration").textContent = ` / ${formatTime(playback.durationSec)}`;
  button.onclick = playback.toggle;
  byId("add-comment").onclick = () => composer.open({ focus: true });
  audio.addEventListener("error", () => void live.refresh());

  document.addEventListener("keydown", (event) => {
    const isTaken = (event.target as Element).closest(TAKES_SPACE);
    if (event.key !== " " || isTaken || !audio.isConnected) return;
    event.preventDefault();
    if (!event.repeat) playback.toggle();
  });

  playback.watch(() => {
    const playing = playback.isPlaying();
    button.setAttribute("aria-label", playing ? "Pause" : "Play");
    button.classList.toggle(
      "buffering",
      playing && audio.readyState < audio.HAVE_FUTURE_DATA,
    );
    elapsed.textContent = formatTime(playback.position());
    const message = audio.error
      ? "The audio could not be loaded. Check your connection, then press Play."
      : "";
    if (problem.textContent !== message) problem.textContent = message;
  });
}
