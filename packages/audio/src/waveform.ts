import { clampTime } from "./time";

export const FULL_SCALE_PEAK = 255;
export const WAVEFORM_PEAKS = 1024;
export const OVERVIEW_PEAKS = 48;

/** Exactly `count` peaks, each the highest of those that it covers. */
export function resamplePeaks(
  peaks: readonly number[],
  count: number,
): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * peaks.length) / count);
    const end = Math.floor(((index + 1) * peaks.length) / count);
    let highest = peaks[start] ?? 0;
    for (let at = start + 1; at < end; at++) {
      highest = Math.max(highest, peaks[at]!);
    }
    return highest;
  });
}

interface WaveformBox {
  width: number;
  height: number;
  barWidth?: number;
  gap?: number;
}

const SILENT_BAR_HEIGHT = 2;

/** An SVG path to fill: centred bars that span the box from edge to edge. */
export function waveformPath(
  peaks: readonly number[],
  { width, height, barWidth = 2, gap = 1 }: WaveformBox,
): string {
  const count = Math.max(0, Math.floor((width + gap) / (barWidth + gap)));
  const step = (width - barWidth) / Math.max(1, count - 1);
  return resamplePeaks(peaks, count)
    .map((peak, index) => {
      const bar = Math.max(
        Math.min(SILENT_BAR_HEIGHT, height),
        (height * peak) / FULL_SCALE_PEAK,
      );
      const corner = `${round(index * step)} ${round((height - bar) / 2)}`;
      return `M${corner}h${barWidth}v${round(bar)}h${-barWidth}z`;
    })
    .join("");
}

export function timeToPosition(
  timeSec: number,
  durationSec: number,
  width: number,
): number {
  return (clampTime(timeSec, durationSec) / durationSec) * width || 0;
}

export function positionToTime(
  position: number,
  durationSec: number,
  width: number,
): number {
  return width > 0
    ? clampTime((position / width) * durationSec, durationSec)
    : 0;
}

function round(value: number): number {
  return Math.round(value * 100) / 100;
}
