import { currentTrack, usePlayerStore, type Phase } from "@/stores/playerStore";
import { usePositionStore } from "@/stores/positionStore";

/** What the player is doing with a version or post: "idle" if it has another. */
export function usePlayback(id: string): Phase | "idle" {
  return usePlayerStore((state) =>
    currentTrack(state)?.id === id ? state.phase : "idle",
  );
}

/** Whether it plays or is about to, so that its button offers Pause. */
export function offersPause(playback: Phase | "idle"): boolean {
  return playback === "playing" || playback === "buffering";
}

/** Redraws its caller on every tick, so call it in the smallest component. */
export function usePlayhead(id: string): number | null {
  const isLoaded = usePlayback(id) !== "idle";
  return usePositionStore(({ positionSec }) => (isLoaded ? positionSec : null));
}
