import { LoudnessMeter, type LoudnessReading } from "./meter";
import { decodeMeteringHeader, METERING_HEADER_BYTES } from "./meteringPcm";
import { SAMPLE_BYTES } from "./pcm";
import { toCurve, type ShortTermCurve } from "./shortTerm";

interface Measurement extends LoudnessReading {
  measuredSec: number;
  shortTerm: ShortTermCurve;
}

interface MeasureHooks {
  /** Bytes `start` up to, and without, `end` of the metering PCM. */
  readRange(start: number, end: number): Promise<ArrayBuffer>;
  /** Called between short slices of work. It may pause, or throw to cancel. */
  checkpoint(fraction: number): Promise<void> | void;
}

/** One range is metered while the next arrives, so two are held at a time. */
export const RANGE_BYTES = 2 * 1024 * 1024;
// A few milliseconds for an interpreter.
const SLICE_SAMPLES = 16_384;

/** Meters the whole stream, or throws: there is no partial result. */
export async function measure(hooks: MeasureHooks): Promise<Measurement> {
  const header = decodeMeteringHeader(
    await readExactly(hooks, 0, METERING_HEADER_BYTES),
  );
  const meter = new LoudnessMeter(header, header.fullScale);
  const wholeFrames = (samples: number): number =>
    samples - (samples % header.channels);
  const total = header.frames * header.channels;
  const perRange = wholeFrames(RANGE_BYTES / SAMPLE_BYTES.s16);
  const perSlice = wholeFrames(SLICE_SAMPLES);

  async function readFrom(first: number): Promise<Int16Array> {
    if (first >= total) return new Int16Array(0);
    const last = Math.min(first + perRange, total);
    return new Int16Array(
      await readExactly(hooks, byteOf(first), byteOf(last)),
    );
  }

  async function meterRange(first: number, samples: Int16Array): Promise<void> {
    for (let at = 0; at < samples.length; at += perSlice) {
      await hooks.checkpoint((first + at) / total);
      meter.push(samples.subarray(at, at + perSlice));
    }
  }

  let samples = await readFrom(0);
  for (let first = 0; first < total; first += perRange) {
    [samples] = await Promise.all([
      readFrom(first + perRange),
      meterRange(first, samples),
    ]);
  }
  return {
    ...meter.read(),
    measuredSec: header.frames / header.sampleRate,
    shortTerm: toCurve(meter.shortTermLufs()),
  };
}

function byteOf(sample: number): number {
  return METERING_HEADER_BYTES + sample * SAMPLE_BYTES.s16;
}

async function readExactly(
  hooks: MeasureHooks,
  start: number,
  end: number,
): Promise<ArrayBuffer> {
  const bytes = await hooks.readRange(start, end);
  if (bytes.byteLength !== end - start) {
    throw new Error("Part of the audio did not arrive.");
  }
  return bytes;
}
