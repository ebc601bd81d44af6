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
  room: Float64Array,
): Float64Array {
  const samples = room.subarray(0, bytes.length / SAMPLE_BYTES[encoding]);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  DECODERS[encoding](view, samples);
  return samples;
}

// A loop each, so that the compiler sees one kind of read in it.
const DECODERS: Record<
  PcmEncoding,
  (view: DataView, samples: Float64Array) => void
> = {
  s16(view, samples) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] = view.getInt16(index * 2, true) / 0x8000;
    }
  },
  s24(view, samples) {
    let index = 0;
    // Four samples lie in three words, so they take three reads.
    for (let at = 0; index + 4 <= samples.length; index += 4, at += 12) {
      const first = view.getInt32(at, true);
      const second = view.getInt32(at + 4, true);
      const third = view.getInt32(at + 8, true);
      samples[index] = ((first << 8) >> 8) / 0x800000;
      samples[index + 1] = (((second << 16) >> 8) | (first >>> 24)) / 0x800000;
      samples[index + 2] = (((third << 24) >> 8) | (second >>> 16)) / 0x800000;
      samples[index + 3] = (third >> 8) / 0x800000;
    }
    for (; index < samples.length; index++) {
      const high = view.getInt8(index * 3 + 2) << 16;
      samples[index] = (high | view.getUint16(index * 3, true)) / 0x800000;
    }
  },
  f32(view, samples) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] = view.getFloat32(index * 4, true);
    }
  },
};
