import { LoudnessMeter } from "../meter";

const amplitudeOf = (dbfs) => 10 ** (dbfs / 20);

/** Interleaved samples of `signal(timeSec, channel)`. */
export function render(
  seconds,
  signal,
  { sampleRate = 48_000, channels = 2 } = {},
) {
  const samples = new Float64Array(Math.round(seconds * sampleRate) * channels);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = signal(
      Math.floor(index / channels) / sampleRate,
      index % channels,
    );
  }
  return samples;
}

export const sine = (hertz, dbfs) => {
  const amplitude = amplitudeOf(dbfs);
  return (timeSec) => amplitude * Math.sin(2 * Math.PI * hertz * timeSec);
};

export function meterOf(chunks, layout = {}) {
  const meter = new LoudnessMeter({
    sampleRate: 48_000,
    channels: 2,
    ...layout,
  });
  for (const chunk of chunks) meter.push(chunk);
  return meter;
}

export function lufsOf(seconds, signal, layout = {}) {
  return meterOf([render(seconds, signal, layout)], layout).read()
    .integratedLufs;
}
