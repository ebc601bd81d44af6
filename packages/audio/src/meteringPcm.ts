import type { StreamLayout } from "./channels";

/**
 * What Master Check reads: this header, then the original's first minutes as
 * interleaved little-endian 16-bit samples.
 */
export interface MeteringHeader extends Required<StreamLayout> {
  frames: number;
  /** The sample value of 0 dBFS: a power of two that suits the file's peak. */
  fullScale: number;
}

export const MEASURED_MINUTES = 15;
export const METERING_HEADER_BYTES = 28;
const MAGIC = 0x4d584d31; // "MXM1"

export function encodeMeteringHeader(header: MeteringHeader): Uint8Array {
  const view = new DataView(new ArrayBuffer(METERING_HEADER_BYTES));
  view.setUint32(0, MAGIC);
  view.setUint32(4, header.sampleRate, true);
  view.setUint32(8, header.channels, true);
  view.setUint32(12, header.channelMask, true);
  view.setUint32(16, header.frames, true);
  view.setFloat64(20, header.fullScale, true);
  return new Uint8Array(view.buffer);
}

export function decodeMeteringHeader(bytes: ArrayBuffer): MeteringHeader {
  const view = new DataView(bytes);
  if (view.getUint32(0) !== MAGIC) {
    throw new Error("This server's audio needs a newer version of the app.");
  }
  return {
    sampleRate: view.getUint32(4, true),
    channels: view.getUint32(8, true),
    channelMask: view.getUint32(12, true),
    frames: view.getUint32(16, true),
    fullScale: view.getFloat64(20, true),
  };
}
