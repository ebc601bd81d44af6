import fc from "fast-check";
import { expect, it } from "vitest";

import { PeakCollector } from "../peakCollector";
import {
  positionToTime,
  resamplePeaks,
  timeToPosition,
  WAVEFORM_PEAKS,
  waveformPath,
} from "../waveform";

it("keeps the highest peak at any number of bars", () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(255), { minLength: 1, maxLength: 300 }),
      fc.integer({ min: 1, max: 400 }),
      (peaks, count) => {
        const bars = resamplePeaks(peaks, count);
        expect(bars).toHaveLength(count);
        expect(Math.max(...bars)).toBe(Math.max(...peaks));
      },
    ),
    { seed: 1 },
  );
});

it("draws centred bars from edge to edge, and silence as a thin line", () => {
  expect(waveformPath([255, 0, 51], { width: 9, height: 20 })).toBe(
    "M0 0h2v20h-2zM3.5 9h2v2h-2zM7 8h2v4h-2z",
  );
  expect(waveformPath([255], { width: 0, height: 20 })).toBe("");
});

it("turns time into position and back, within the song", () => {
  expect(timeToPosition(83, 200, 400)).toBe(166);
  expect(positionToTime(166, 200, 400)).toBe(83);
  expect([-5, 500].map((x) => positionToTime(x, 200, 400))).toEqual([0, 200]);
  expect([timeToPosition(5, 0, 400), positionToTime(5, 200, 0)]).toEqual([
    0, 0,
  ]);
});

it.each([4, 1000, 1_000_003])(
  "puts a click where it sounds in %i frames",
  (frames) => {
    const samples = new Float64Array(frames * 2).fill(0.2);
    samples[2 * Math.floor(frames * 0.7504) + 1] = -3;
    const collector = new PeakCollector(2);
    for (let at = 0; at < samples.length; at += 7002)
      collector.push(samples.subarray(at, at + 7002));
    const peaks = collector.read();
    expect(peaks).toHaveLength(WAVEFORM_PEAKS);
    expect(new Set(peaks)).toEqual(new Set([51, 255]));
    expect(Math.abs(peaks.indexOf(255) - 768)).toBeLessThanOrEqual(1);
  },
);
