export type Condition =
  /** Nothing of the file has arrived yet. On iOS a failed load stays here. */
  | "opening"
  | "buffering"
  | "ready"
  /** Silence stands in for the track, until the track can be loaded. */
  | "parked"
  /** The system or an error stopped it, and only a new load revives it. */
  | "stopped"
  | "failed";

/** A native playlist's state, with each platform's quirks taken out. */
export interface Reading {
  index: number;
  positionSec: number;
  condition: Condition;
  /** Null while the platform cannot tell a pause from a wait for data. */
  playing: boolean | null;
}
