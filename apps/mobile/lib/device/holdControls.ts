export type ControlsState = "playing" | "paused" | "none";

/** A phone keeps its controls between tracks by itself; see the web twin. */
export function holdControls(_state: ControlsState): void {}
