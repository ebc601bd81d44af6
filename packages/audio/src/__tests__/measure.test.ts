import { expect, it } from "vitest";

import { measure, RANGE_BYTES } from "../measure";
import { encodeMeteringHeader } from "../meteringPcm";
import { MOST_CURVE_POINTS, toCurve } from "../shortTerm";
import { meterOf, render, sine } from "./signals";

const layout = { sampleRate: 48_000, channels: 6, channelMask: 0 };
const samples = render(12, sine(1000, -12), layout);
const file = Buffer.concat([
  encodeMeteringHeader({ ...layout, frames: 12 * 48_000, fullScale: 65_536 }),
  new Uint8Array(
    new Int16Array(samples.map((sample) => Math.round(sample * 65_536))).buffer,
  ),
]);
const readRange = async (start, end) =>
  new Uint8Array(file.subarray(start, end)).buffer;

it("meters in bounded ranges, never more than one ahead, and reports progress", async () => {
  let fetched = 0;
  let mostHeld = 0;
  const fractions = [];
  const result = await measure({
    readRange(start, end) {
      expect(start).toBe(fetched);
      fetched = end;
      return readRange(start, end);
    },
    checkpoint(fraction) {
      fractions.push(fraction);
      mostHeld = Math.max(mostHeld, fetched - fraction * file.length);
    },
  });

  const exact = meterOf([samples], layout).read();
  expect(result.integratedLufs).toBeCloseTo(exact.integratedLufs, 3);
  expect(result.peakDbfs).toBeCloseTo(exact.peakDbfs, 3);
  expect(result.measuredSec).toBe(12);
  expect(result.shortTerm.lufs).toHaveLength(91);
  expect(fetched).toBe(file.length);
  expect(mostHeld).toBeLessThan(2.1 * RANGE_BYTES);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBeGreaterThan(0.99);
});

it("gives no partial result when a range fails, comes short or is cancelled", async () => {
  const checkpoint = () => {};
  const late = (start) => start > 2 * RANGE_BYTES;
  await expect(
    measure({
      checkpoint,
      readRange: (start, end) =>
        late(start) ? Promise.reject(new Error("lost")) : readRange(start, end),
    }),
  ).rejects.toThrow("lost");
  await expect(
    measure({
      checkpoint,
      readRange: (start, end) => readRange(start, late(start) ? end - 12 : end),
    }),
  ).rejects.toThrow("did not arrive");
  await expect(
    measure({
      readRange,
      checkpoint(fraction) {
        if (fraction > 0.5) throw new Error("cancelled");
      },
    }),
  ).rejects.toThrow("cancelled");
});

it("refuses a stream in a format that it does not know", async () => {
  await expect(
    measure({
      checkpoint() {},
      readRange: async (start, end) => new ArrayBuffer(end - start),
    }),
  ).rejects.toThrow("newer version");
});

it("thins a long curve, and keeps silence a number", () => {
  const { stepSec, lufs } = toCurve(Array(8971).fill(-Infinity));
  expect(stepSec).toBe(1.5);
  expect(lufs.length).toBeLessThanOrEqual(MOST_CURVE_POINTS);
  expect(new Set(lufs)).toEqual(new Set([-70]));
});
