export interface WavOptions {
  seconds?: number;
  sampleRate?: number;
  channels?: number;
  bitDepth?: 16 | 24 | 32;
  frequency?: number;
  amplitude?: number;
  /** Replaces the sine: gives the sample, from -1 to 1, at a time in seconds. */
  signal?: (timeSec: number, channel: number) => number;
}

const HEADER_BYTES = 44;

/** A plain PCM WAV file; by default one second of a 440 Hz stereo sine. */
export function synthesizeWav({
  seconds = 1,
  sampleRate = 44_100,
  channels = 2,
  bitDepth = 16,
  frequency = 440,
  amplitude = 0.25,
  signal = (timeSec) => amplitude * Math.sin(2 * Math.PI * frequency * timeSec),
}: WavOptions = {}): Buffer<ArrayBuffer> {
  const sampleBytes = bitDepth / 8;
  const frames = Math.round(seconds * sampleRate);
  const dataBytes = frames * channels * sampleBytes;
  const file = Buffer.alloc(HEADER_BYTES + dataBytes);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(channels, 22);
  file.writeUInt32LE(sampleRate, 24);
  file.writeUInt32LE(sampleRate * channels * sampleBytes, 28);
  file.writeUInt16LE(channels * sampleBytes, 32);
  file.writeUInt16LE(bitDepth, 34);
  file.write("data", 36);
  file.writeUInt32LE(dataBytes, 40);

  const fullScale = 2 ** (bitDepth - 1);
  let offset = HEADER_BYTES;
  for (let frame = 0; frame < frames; frame++) {
    for (let channel = 0; channel < channels; channel++) {
      const sample = Math.round(
        signal(frame / sampleRate, channel) * fullScale,
      );
      const clipped = Math.max(-fullScale, Math.min(fullScale - 1, sample));
      offset = file.writeIntLE(clipped, offset, sampleBytes);
    }
  }
  return file;
}
