/** The little-endian sample encodings that every browser and phone plays. */
export type PcmEncoding = "s16" | "s24" | "f32";

export const SAMPLE_BYTES: Record<PcmEncoding, number> = {
  s16: 2,
  s24: 3,
  f32: 4,
};

/** Samples with full scale at 1, written over the start of `room`. */
export function decodePcm(
  bytes: Uint8Array,
  encoding: PcmEncoding,
  room: Float32Array,
): Float32Array {
  const samples = room.subarray(0, bytes.length / SAMPLE_BYTES[encoding]);
  DECODERS[encoding](bytes, samples);
  return samples;
}

const DECODERS: Record<
  PcmEncoding,
  (bytes: Uint8Array, samples: Float32Array) => void
> = {
  s16(bytes, samples) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    for (let index = 0; index < samples.length; index++) {
      samples[index] = view.getInt16(index * 2, true) / 0x8000;
    }
  },
  s24(bytes, samples) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    if (samples.length === 0) return;
    // One 32-bit read per sample; the byte too many is shifted out.
    samples[0] = ((view.getInt8(2) << 16) | view.getUint16(0, true)) / 0x800000;
    for (let index = 1; index < samples.length; index++) {
      samples[index] = (view.getInt32(index * 3 - 1, true) >> 8) / 0x800000;
    }
  },
  f32(bytes, samples) {
    new Uint8Array(samples.buffer, samples.byteOffset).set(bytes);
  },
};
