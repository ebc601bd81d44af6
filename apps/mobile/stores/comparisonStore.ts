import { create } from "zustand";

export type Side = "a" | "b";

export interface Section {
  startSec: number;
  endSec: number;
}

export interface ComparisonState {
  side: Side;
  isPlaying: boolean;
  isBuffering: boolean;
  /** A file would not load. Play tries again. */
  failed: boolean;
  matchLoudness: boolean;
  loop: Section | null;
}

export const NEW_COMPARISON: ComparisonState = {
  side: "a",
  isPlaying: false,
  isBuffering: false,
  failed: false,
  matchLoudness: true,
  loop: null,
};

export const useComparisonStore = create(() => NEW_COMPARISON);

export const useComparisonPositionStore = create(() => ({ positionSec: 0 }));
