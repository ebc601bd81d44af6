import { roundLevel } from "./levels";
import { ABSOLUTE_GATE_LUFS, STEPS_PER_SEC } from "./meter";

/** Point `i` is the loudness of the 3 s that end at 3 + i · stepSec. */
export interface ShortTermCurve {
  stepSec: number;
  lufs: number[];
}

export const MOST_CURVE_POINTS = 600;

/** Thins the meter's ten values a second to what a chart can show. */
export function toCurve(shortTermLufs: number[]): ShortTermCurve {
  const stride = Math.ceil(shortTermLufs.length / MOST_CURVE_POINTS) || 1;
  return {
    stepSec: stride / STEPS_PER_SEC,
    lufs: shortTermLufs
      .filter((_, index) => index % stride === 0)
      .map((lufs) => roundLevel(Math.max(lufs, ABSOLUTE_GATE_LUFS))),
  };
}
