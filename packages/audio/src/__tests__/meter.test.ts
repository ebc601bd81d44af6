import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { channelWeights } from "../channels";
import { kWeighting } from "../kWeighting";
import { lufsOf, meterOf, render, sine } from "./signals";

const tones = (sections) =>
  sections.map(([seconds, dbfs]) => render(seconds, sine(1000, dbfs)));
const expectWithin = (tolerance, actual, expected) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);

describe("EBU Tech 3341", () => {
  // prettier-ignore
  it.each([
    [1, -23, [[20, -23]]],
    [2, -33, [[20, -33]]],
    [3, -23, [[10, -36], [60, -23], [10, -36]]],
    [4, -23, [[10, -72], [10, -36], [60, -23], [10, -36], [10, -72]]],
    [5, -23, [[20, -26], [20.1, -20], [20, -26]]],
  ])("case %i reads %i LUFS", (_case, lufs, sections) => {
    expectWithin(0.1, meterOf(tones(sections)).read().integratedLufs, lufs);
  });

  it("case 6 reads −23 LUFS in 5.0, and in 5.1 whatever the LFE holds", () => {
    for (const levels of [
      [-28, -28, -24, -30, -30],
      [-28, -28, -24, 0, -30, -30],
    ]) {
      const speakers = levels.map((dbfs) => sine(1000, dbfs));
      const signal = (timeSec, channel) => speakers[channel](timeSec);
      expectWithin(0.1, lufsOf(20, signal, { channels: levels.length }), -23);
    }
  });

  it("case 9 holds a short-term loudness of −23 LUFS after 3 s", () => {
    const period = tones([
      [1.34, -20],
      [1.66, -30],
    ]);
    const values = meterOf(Array(5).fill(period).flat()).shortTermLufs();
    expect(values).toHaveLength(121);
    for (const lufs of values) expectWithin(0.1, lufs, -23);
  });
});

describe("K-weighting", () => {
  it("has BS.1770's coefficients at 48 kHz", () => {
    const { gain, zeros, shelfPoles, highPassPoles } = kWeighting(48_000);
    expect([
      gain,
      ...zeros.map((zero) => zero * gain),
      ...shelfPoles,
      ...highPassPoles,
    ]).toEqual(
      [
        1.53512485958697, -2.69169618940638, 1.19839281085285,
        -1.69065929318241, 0.73248077421585, -1.99004745483398,
        0.99007225036621,
      ].map((value) => expect.closeTo(value, 8)),
    );
  });

  it.each([
    8000, 11_025, 16_000, 22_050, 32_000, 44_100, 48_000, 88_200, 96_000,
    176_400, 192_000,
  ])("follows the standard's curve at %i Hz", (sampleRate) => {
    const at = (hertz) =>
      lufsOf(2, sine(hertz, 0), { sampleRate, channels: 1 });
    expectWithin(0.05, at(997), -3.01);
    // Near half the sample rate, every digital filter bends a little.
    const tolerance = sampleRate < 32_000 ? 0.45 : 0.05;
    expectWithin(tolerance, at(40), -9.27);
    expectWithin(tolerance, at(3000), 0.11);
  });
});

it("weights channels by their speakers", () => {
  const weights = (channels, channelMask?) =>
    channelWeights({ sampleRate: 48_000, channels, channelMask });
  expect(weights(1)).toEqual([1]);
  expect(weights(1, 0x8)).toEqual([1]);
  expect(weights(2)).toEqual([1, 1]);
  expect(weights(3, 0xb)).toEqual([1, 1, 0]);
  expect(weights(6)).toEqual([1, 1, 1, 0, 1.41, 1.41]);
  expect(weights(6, 0x60f)).toEqual([1, 1, 1, 0, 1.41, 1.41]);
  expect(weights(8)).toEqual([1, 1, 1, 0, 1, 1, 1.41, 1.41]);
});

it("reads a steady stereo 1 kHz sine at −6 dBFS as −6 LUFS", () => {
  const { integratedLufs, peakDbfs } = meterOf(tones([[2, -6]])).read();
  expectWithin(0.02, integratedLufs, -6);
  expectWithin(0.001, peakDbfs, -6);
});

it("has no loudness for silence, under the gate or under 400 ms", () => {
  const none = { integratedLufs: null, peakDbfs: null };
  expect(meterOf([]).read()).toEqual(none);
  expect(meterOf([render(1, () => 0)]).read()).toEqual(none);
  expect(lufsOf(1, sine(1000, -70.1))).toBeNull();
  expect(lufsOf(1, sine(1000, -69.9))).not.toBeNull();
  expect(lufsOf(0.399, sine(1000, -6))).toBeNull();
  expect(lufsOf(0.4, sine(1000, -6))).not.toBeNull();
});

it("finds a negative peak, and one above 0 dBFS", () => {
  expectWithin(
    0.001,
    meterOf([Float64Array.of(0.1, -2)]).read().peakDbfs,
    6.0206,
  );
});

it("knows when a sample was not a number", () => {
  for (const wrong of [NaN, Infinity]) {
    for (const at of [7, 47_999 * 2, 48_100 * 2]) {
      const samples = render(1.01, sine(1000, -6));
      expect(meterOf([samples]).isValid).toBe(true);
      samples[at] = wrong;
      expect(meterOf([samples]).isValid).toBe(false);
    }
  }
});

it("gives the very same result however the samples are split", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(8000, 11_025, 44_100),
      fc.integer({ min: 1, max: 6 }),
      fc.array(fc.double({ min: 0, max: 1, noNaN: true }), { maxLength: 40 }),
      (sampleRate, channels, cuts) => {
        const layout = { sampleRate, channels };
        const samples = render(
          3.3,
          (t, channel) => Math.sin(900 * t * t + channel) * (t % 1),
          layout,
        );
        const frames = samples.length / channels;
        const edges = [0, ...cuts.sort((a, b) => a - b), 1].map(
          (cut) => Math.round(cut * frames) * channels,
        );
        const chunks = edges
          .slice(1)
          .map((end, index) => samples.subarray(edges[index], end));
        const [whole, split] = [
          meterOf([samples], layout),
          meterOf(chunks, layout),
        ];
        expect(split.read()).toEqual(whole.read());
        expect(split.shortTermLufs()).toEqual(whole.shortTermLufs());
      },
    ),
    { seed: 1770, numRuns: 40 },
  );
});
