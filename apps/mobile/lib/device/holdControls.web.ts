import { Asset } from "expo-asset";

import silenceFile from "@/assets/silence.mp3";
import type { ControlsState } from "./holdControls";

let silence: HTMLAudioElement | null = null;

/**
 * Chromium withdraws the system's controls whenever no element is loaded, so a
 * key pressed between two tracks would be lost. Looped silence keeps them.
 */
export function holdControls(state: ControlsState): void {
  if (!("chrome" in window)) return;
  if (state === "none") {
    silence?.removeAttribute("src");
    silence?.load();
    silence = null;
  } else if (state === "paused") {
    silence?.pause();
  } else {
    silence ??= Object.assign(document.createElement("audio"), {
      src: Asset.fromModule(silenceFile).uri,
      loop: true,
    });
    if (!silence.paused || silence.error) return;
    silence.play().catch((error: DOMException) => {
      if (error.name !== "AbortError")
        console.warn("Media keys may drop out.", error);
    });
  }
}
