import { badAudio } from "../badAudio";
import type { ByteSource } from "./byteSource";
import { MOST_CHUNKS } from "./chunks";
import type { Container } from "./container";

const LAST_BLOCK = 0x80;

export async function readFlac(
  source: ByteSource,
  start: number,
): Promise<Container> {
  const streamInfo = await source.read(start + 8, 18);
  const frames = streamInfo.readUIntBE(13, 5) % 2 ** 36;
  if ((await findFirstFrame(source, start + 4)) >= source.size) {
    throw badAudio(frames > 0 ? "truncated" : "no_audio");
  }
  return {
    format: "flac",
    bitDepth: ((streamInfo.readUInt16BE(12) >> 4) & 0x1f) + 1,
    // iOS seeks in FLAC by estimate, which can miss by many seconds.
    playsEverywhere: false,
    declaredFrames: frames,
    isStrict: frames === 0,
  };
}

async function findFirstFrame(
  source: ByteSource,
  firstBlock: number,
): Promise<number> {
  let position = firstBlock;
  for (let count = 0; count < MOST_CHUNKS; count++) {
    const header = await source.read(position, 4);
    position += 4 + header.readUIntBE(1, 3);
    if (header.readUInt8(0) & LAST_BLOCK) return position;
  }
  throw badAudio("damaged");
}
