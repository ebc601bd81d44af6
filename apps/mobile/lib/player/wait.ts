import { AppState, Platform } from "react-native";

import type { Condition } from "./reading";

/** Long enough for ExoPlayer's own retries of a file that is refused. */
const BRIEF_SILENCE_MS = 5000;

/** One stretch of waiting for one entry. */
export interface Wait {
  key: number;
  sinceMs: number;
  loadedAtMs: number;
  checks: number;
  /** Whether the server was out of reach since the last load. */
  sawOutage: boolean;
  /** Whether the app was out of sight for any part of it. */
  wasUnwatched: boolean;
  isChecking: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

export function beginWait(key: number): Wait {
  return {
    key,
    sinceMs: Date.now(),
    loadedAtMs: Date.now(),
    checks: 0,
    sawOutage: false,
    wasUnwatched: AppState.currentState !== "active",
    isChecking: false,
  };
}

/**
 * A phone that waits for data obeys a pause from outside but does not report
 * it. Playing again could then undo it, through the speaker.
 */
export function mayHidePause(wait: Wait, condition: Condition): boolean {
  if (Platform.OS === "web" || !wait.wasUnwatched) return false;
  if (wait.sawOutage) return true;
  // With the server up, a file that never opens is broken, and the queue goes on.
  const isLong = Date.now() - wait.loadedAtMs > BRIEF_SILENCE_MS;
  return isLong && condition !== "opening";
}
