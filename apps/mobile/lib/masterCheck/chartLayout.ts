import { TARGET_LUFS } from "@mixver/audio/advice";
import { SHORT_TERM_SEC } from "@mixver/audio/meter";
import { formatTime } from "@mixver/audio/time";
import type { MasterCheck } from "@mixver/contract/loudness";

import { wholeLevel } from "./adviceText";

interface Tick {
  at: number;
  label: string;
}

interface ChartLayout {
  /** SVG paths of the curve, and of the area under it. */
  line: string;
  area: string;
  targetY: number;
  levelTicks: Tick[];
  timeTicks: Tick[];
}

const LEVEL_STEP = 6;
// A fade to silence would otherwise flatten the rest of the curve.
const MOST_RANGE_LU = 30;
const TIME_STEPS_SEC = [1, 2, 5, 10, 15, 30, 60, 120, 180, 300, 600];
const TIME_TICK_WIDTH = 60;

/** Lays the curve out in a box whose origin is its top left corner. */
export function layOutChart(
  { shortTerm, measuredSec }: Pick<MasterCheck, "shortTerm" | "measuredSec">,
  width: number,
  height: number,
): ChartLayout {
  const loudest = Math.max(...shortTerm.lufs);
  const quietest = Math.max(
    Math.min(...shortTerm.lufs),
    loudest - MOST_RANGE_LU,
  );
  const top = stepPast(Math.max(loudest, TARGET_LUFS + 2), 1);
  const bottom = stepPast(Math.min(quietest, TARGET_LUFS - 6), -1);
  const x = (timeSec: number): number => (timeSec / measuredSec) * width;
  const y = (lufs: number): number =>
    ((top - Math.max(lufs, bottom)) / (top - bottom)) * height;

  const start = x(SHORT_TERM_SEC).toFixed(1);
  const points = shortTerm.lufs.map((lufs, index) => {
    const timeSec = SHORT_TERM_SEC + index * shortTerm.stepSec;
    return `${x(timeSec).toFixed(1)} ${y(lufs).toFixed(1)}`;
  });
  const line = `M${points.join("L")}H${width}`;

  const levelStep = LEVEL_STEP * Math.ceil((top - bottom) / (7 * LEVEL_STEP));
  const timeStep =
    TIME_STEPS_SEC.find((step) => x(step) >= TIME_TICK_WIDTH) ?? measuredSec;
  return {
    line,
    area: `${line}V${height}H${start}Z`,
    targetY: y(TARGET_LUFS),
    levelTicks: multiples(levelStep, top - bottom).map((below) => ({
      at: y(top - below),
      label: wholeLevel(top - below),
    })),
    timeTicks: multiples(timeStep, measuredSec).map((timeSec) => ({
      at: x(timeSec),
      label: formatTime(timeSec),
    })),
  };
}

/** The first grid line above (1) or below (−1) a level. */
function stepPast(lufs: number, direction: 1 | -1): number {
  return (
    direction * LEVEL_STEP * Math.ceil((direction * lufs + 0.5) / LEVEL_STEP)
  );
}

function multiples(step: number, limit: number): number[] {
  return Array.from(
    { length: Math.floor(limit / step) + 1 },
    (_, n) => n * step,
  );
}
