/** This much silence, in one stall or in several, is worth an offer. */
export const STALL_BUDGET_MS = 2000;

/** Calls `onStall` whenever the audio has waited too long for the network. */
export function watchStalls(
  audio: EventTarget & { seeking: boolean; currentTime: number },
  onStall: () => void,
): void {
  let spentMs = 0;
  let wait: {
    since: number;
    addsUp: boolean;
    timer: ReturnType<typeof setTimeout>;
  } | null = null;

  audio.addEventListener("waiting", () => {
    if (wait) return;
    // Any connection waits a moment at the start and after a seek.
    const addsUp = !audio.seeking && audio.currentTime > 0;
    const timer = setTimeout(onStall, STALL_BUDGET_MS - (addsUp ? spentMs : 0));
    wait = { since: Date.now(), addsUp, timer };
  });
  for (const end of ["playing", "pause", "emptied"]) {
    audio.addEventListener(end, () => {
      if (!wait) return;
      clearTimeout(wait.timer);
      if (wait.addsUp) spentMs += Date.now() - wait.since;
      wait = null;
    });
  }
}
