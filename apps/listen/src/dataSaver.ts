import type { SharedMix } from "@mixver/contract/sharing";

import { byId } from "./dom";
import type { LiveMix } from "./liveMix";
import type { Playback } from "./playback";
import { watchStalls } from "./stalls";

export function mountDataSaver(playback: Playback, live: LiveMix): void {
  const toggle = byId<HTMLInputElement>("data-saver");
  const field = byId("data-saver-field");
  const offer = byId("stall-offer");
  const quality = byId("quality");
  let mix: SharedMix;
  let hasStalled = false;

  function show(): void {
    const original = mix.lossless ? "Lossless" : "Original quality";
    quality.textContent = toggle.checked ? "AAC, 256 kbit/s" : original;
    field.hidden = !mix.dataSaverUrl;
    offer.hidden = !hasStalled || !mix.dataSaverUrl || toggle.checked;
  }

  toggle.onchange = () => {
    hasStalled = false;
    playback.switchTo((toggle.checked && mix.dataSaverUrl) || mix.audioUrl);
    show();
  };
  byId("accept-data-saver").onclick = () => toggle.click();
  live.watch((latest) => {
    mix = latest;
    show();
  });
  watchStalls(playback.audio, () => {
    hasStalled = true;
    show();
    // The smaller copy is made after the upload, and may be ready by now.
    if (!mix.dataSaverUrl) void live.refresh();
  });
}
