/** The position as last seen, from which the present one is estimated. */
export interface Sighting {
  positionSec: number;
  seenAtMs: number;
  running: boolean;
}

const END_MARGIN_SEC = 0.5;

export function sighting(positionSec: number, running: boolean): Sighting {
  return { positionSec, running, seenAtMs: Date.now() };
}

export function estimatePosition(last: Sighting): number {
  const elapsedSec = last.running ? (Date.now() - last.seenAtMs) / 1000 : 0;
  return last.positionSec + elapsedSec;
}

export function isAtEnd(
  positionSec: number,
  durationSec: number | null | undefined,
): boolean {
  return positionSec >= (durationSec ?? Infinity) - END_MARGIN_SEC;
}

/** Where another mix takes over: a shorter one still gets to sound its end. */
export function carriedPosition(
  positionSec: number,
  durationSec: number | null | undefined,
): number {
  const latestSec = (durationSec ?? Infinity) - 4 * END_MARGIN_SEC;
  return Math.max(0, Math.min(positionSec, latestSec));
}
