import type { StreamLayout } from "@mixver/audio/channels";
import type { PcmEncoding } from "@mixver/audio/pcm";

import { badAudio } from "../badAudio";
import type { ByteSource } from "./byteSource";
import { readChunks, type Chunk } from "./chunks";
import type { Container } from "./container";

const INTEGER = 1;
const FLOAT = 3;
const EXTENSIBLE = 0xfffe;
const FORMAT_BYTES = { plain: 16, extensible: 40 };
// What a program writing to a pipe leaves in place of a size.
const UNKNOWN_SIZE_FROM = 0x7fff0000;

interface WavFormat {
  layout: Required<StreamLayout>;
  bitDepth: number | null;
  encoding: PcmEncoding | null;
}

/** Reads the contents of a "fmt " chunk. */
export function parseWavFormat(bytes: Buffer): WavFormat {
  if (bytes.length < FORMAT_BYTES.plain) throw badAudio("damaged");
  const isExtensible =
    bytes.readUInt16LE(0) === EXTENSIBLE &&
    bytes.length >= FORMAT_BYTES.extensible;
  const codec = bytes.readUInt16LE(isExtensible ? 24 : 0);
  const channels = bytes.readUInt16LE(2);
  const bits = bytes.readUInt16LE(14);
  const isPacked = bytes.readUInt16LE(12) * 8 === channels * bits;
  const encodings: Record<number, PcmEncoding> =
    codec === FLOAT ? { 32: "f32" } : { 16: "s16", 24: "s24" };
  const isPcm = codec === INTEGER || codec === FLOAT;
  return {
    layout: {
      sampleRate: bytes.readUInt32LE(4),
      channels,
      channelMask: isExtensible ? bytes.readUInt32LE(20) : 0,
    },
    bitDepth: isPcm ? (isExtensible && bytes.readUInt16LE(18)) || bits : null,
    encoding: (isPcm && isPacked && encodings[bits]) || null,
  };
}

export async function readWav(
  source: ByteSource,
  formStart: number,
): Promise<Container> {
  let format: WavFormat | undefined;
  let data: Chunk | undefined;
  let longDataSize: number | undefined;
  for await (const chunk of readChunks(source, formStart, "LE")) {
    if (chunk.id === "data") data = chunk;
    if (chunk.id === "ds64") {
      const sizes = await source.read(chunk.start, 16);
      longDataSize = Number(sizes.readBigUInt64LE(8));
    }
    if (chunk.id === "fmt ") {
      const length = Math.min(chunk.size, FORMAT_BYTES.extensible);
      format = parseWavFormat(await source.read(chunk.start, length));
    }
    if (format && data) break;
  }
  if (!data) throw badAudio("no_audio");
  if (!format) throw badAudio("damaged");

  const isUnsized = longDataSize
    ? false
    : data.size >= UNKNOWN_SIZE_FROM || (await isUnfinished(source, data));
  const end = isUnsized
    ? source.size
    : data.start + (longDataSize || data.size);
  if (end > source.size) throw badAudio("truncated");
  if (end === data.start) throw badAudio("no_audio");

  const { layout, bitDepth, encoding } = format;
  const isOrdinary = !isUnsized && (await source.tag(0)) === "RIFF";
  return {
    format: "wav",
    bitDepth,
    playsEverywhere: encoding !== null && isOrdinary,
    plainPcm: encoding
      ? { layout, encoding, start: data.start, end }
      : undefined,
  };
}

/** A recorder that stopped early leaves a size of 0, with audio after it. */
async function isUnfinished(source: ByteSource, data: Chunk): Promise<boolean> {
  if (data.size > 0) return false;
  const next = await source.peek(data.start, 8);
  const isChunk =
    next.length === 8 &&
    /^[ -~]{4}$/.test(next.toString("latin1", 0, 4)) &&
    next.readUInt32LE(4) <= source.size;
  return !isChunk;
}
