import { ChannelFilter, type Samples } from "./channelFilter";
import { channelWeights, type StreamLayout } from "./channels";
import { kWeighting } from "./kWeighting";

export interface LoudnessReading {
  /** Null for silence, or under 400 ms. */
  integratedLufs: number | null;
  /** Null for digital silence. A float file can peak above 0. */
  peakDbfs: number | null;
}

export const ABSOLUTE_GATE_LUFS = -70;
export const SHORT_TERM_SEC = 3;
export const STEPS_PER_SEC = 10;
const RELATIVE_GATE_LU = -10;
const STEPS_PER_BLOCK = 4;

/**
 * ITU-R BS.1770 loudness of interleaved samples that arrive in chunks. It
 * keeps one number per 100 ms, and none of the audio.
 */
export class LoudnessMeter {
  private readonly channels: { filter: ChannelFilter; weight: number }[];
  private readonly stepPowers: number[] = [];
  private frames = 0;

  /** `fullScale` is the sample value that stands for 0 dBFS. */
  constructor(
    private readonly layout: StreamLayout,
    private readonly fullScale = 1,
  ) {
    const weighting = kWeighting(layout.sampleRate);
    this.channels = channelWeights(layout).map((weight) => ({
      filter: new ChannelFilter(weighting),
      weight,
    }));
  }

  /** Takes whole frames. */
  push(samples: Samples): void {
    const stride = this.channels.length;
    for (let start = 0; start < samples.length;) {
      const stepEnd = this.firstFrameOf(this.stepPowers.length + 1);
      const end = Math.min(
        samples.length,
        start + (stepEnd - this.frames) * stride,
      );
      for (let channel = 0; channel < stride; channel++) {
        this.channels[channel]!.filter.run(
          samples,
          start + channel,
          end,
          stride,
        );
      }
      this.frames += (end - start) / stride;
      if (this.frames === stepEnd) this.closeStep();
      start = end;
    }
  }

  /** False once a sample was infinite or not a number. */
  get isValid(): boolean {
    return this.channels.every(({ filter }) => filter.isValid);
  }

  read(): LoudnessReading {
    const audible = this.windowPowers(STEPS_PER_BLOCK).filter(
      (power) => toLufs(power) > ABSOLUTE_GATE_LUFS,
    );
    const gate = toLufs(mean(audible)) + RELATIVE_GATE_LU;
    const gated = audible.filter((power) => toLufs(power) > gate);
    return {
      integratedLufs: gated.length > 0 ? toLufs(mean(gated)) : null,
      peakDbfs: this.peak > 0 ? 20 * Math.log10(this.peak) : null,
    };
  }

  /** The ungated loudness of each 3 s window, one every 100 ms. */
  shortTermLufs(): number[] {
    return this.windowPowers(SHORT_TERM_SEC * STEPS_PER_SEC).map(toLufs);
  }

  private get peak(): number {
    const peaks = this.channels.map(({ filter }) => filter.peak);
    return Math.max(...peaks) / this.fullScale;
  }

  // Rounded per step, so that 11,025 Hz does not drift.
  private firstFrameOf(step: number): number {
    return Math.round((step * this.layout.sampleRate) / STEPS_PER_SEC);
  }

  private closeStep(): void {
    const frames = this.frames - this.firstFrameOf(this.stepPowers.length);
    const energy = this.channels.reduce(
      (sum, { filter, weight }) => sum + weight * filter.takeEnergy(),
      0,
    );
    this.stepPowers.push(energy / frames / this.fullScale ** 2);
  }

  private windowPowers(steps: number): number[] {
    const length = Math.max(0, this.stepPowers.length - steps + 1);
    return Array.from({ length }, (_, first) =>
      mean(this.stepPowers.slice(first, first + steps)),
    );
  }
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function toLufs(power: number): number {
  return -0.691 + 10 * Math.log10(power);
}
