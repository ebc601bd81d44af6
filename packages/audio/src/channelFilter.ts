import type { KWeighting } from "./kWeighting";

export type Samples = Float64Array | Int16Array;

// Left to decay, the state turns denormal, which makes silence slow to filter.
const NEGLIGIBLE = 1e-30;

/** One channel's K-weighted energy and sample peak. */
export class ChannelFilter {
  private highest = 0;
  private lowest = 0;
  private previous = 0;
  private slope = 0;
  private readonly state = new Float64Array(5);

  constructor(private readonly weighting: KWeighting) {}

  get peak(): number {
    return Math.max(this.highest, -this.lowest);
  }

  /** A sample that is infinite or not a number spoils the state for good. */
  get isValid(): boolean {
    return this.state.every(Number.isFinite);
  }

  /**
   * The hot loop. Phones interpret it, so it keeps to local variables and as
   * few fractional operations as the filter allows: the high-pass's zeros come
   * first, as two subtractions of samples, and the gain comes last.
   */
  run(samples: Samples, start: number, end: number, stride: number): void {
    const { state, weighting } = this;
    const zero1 = weighting.zeros[0];
    const zero2 = weighting.zeros[1];
    const shelf1 = weighting.shelfPoles[0];
    const shelf2 = weighting.shelfPoles[1];
    const pass1 = weighting.highPassPoles[0];
    const pass2 = weighting.highPassPoles[1];
    let { highest, lowest, previous, slope } = this;
    let inner1 = state[0]!;
    let inner2 = state[1]!;
    let output1 = state[2]!;
    let output2 = state[3]!;
    let energy = state[4]!;

    for (let index = start; index < end; index += stride) {
      const sample = samples[index]!;
      if (sample > highest) highest = sample;
      else if (sample < lowest) lowest = sample;
      const rise = sample - previous;
      const inner = rise - slope - shelf2 * inner2 - shelf1 * inner1;
      const output =
        zero2 * inner2 +
        zero1 * inner1 +
        inner -
        pass2 * output2 -
        pass1 * output1;
      energy += output * output;
      previous = sample;
      slope = rise;
      inner2 = inner1;
      inner1 = inner;
      output2 = output1;
      output1 = output;
    }

    this.highest = highest;
    this.lowest = lowest;
    this.previous = previous;
    this.slope = slope;
    state[0] = inner1;
    state[1] = inner2;
    state[2] = output1;
    state[3] = output2;
    state[4] = energy;
  }

  /** The sum of squares since the last call. */
  takeEnergy(): number {
    const { state, weighting } = this;
    const energy = state[4]! * weighting.gain ** 2;
    state[4] = 0;
    state.forEach((value, index) => {
      if (Math.abs(value) < NEGLIGIBLE) state[index] = 0;
    });
    return energy;
  }
}
