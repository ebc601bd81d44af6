import { open } from "node:fs/promises";

import { badAudio } from "../badAudio";
import { readAiff } from "./aiff";
import { ByteSource } from "./byteSource";
import type { Container } from "./container";
import { readFlac } from "./flac";
import { readM4a } from "./m4a";
import { readMp3 } from "./mp3";
import { readWav } from "./wav";

const ID3_HEADER_BYTES = 10;

/**
 * Tells the format from the bytes and checks that the audio is all there.
 * ffmpeg cannot be left to it: it decodes a cut file without complaint, and an
 * empty WAV's metadata as full-scale noise.
 */
export async function readContainer(path: string): Promise<Container> {
  const file = await open(path);
  try {
    const source = new ByteSource(file, (await file.stat()).size);
    if (source.size === 0) throw badAudio("empty");
    const start = await skipId3Tags(source);
    const head = (await source.peek(start, 12)).toString("latin1");
    if (/^(RIFF|RF64|BW64)....WAVE/s.test(head)) {
      return await readWav(source, start);
    }
    if (/^FORM....AIF[FC]/s.test(head)) return await readAiff(source, start);
    if (head.startsWith("fLaC")) return await readFlac(source, start);
    if (head.startsWith("ftyp", 4)) return await readM4a(source);
    return await readMp3(source, start);
  } finally {
    await file.close();
  }
}

async function skipId3Tags(source: ByteSource): Promise<number> {
  let position = 0;
  while ((await source.tag(position)).startsWith("ID3")) {
    const header = await source.read(position, ID3_HEADER_BYTES);
    const size = header
      .subarray(6)
      .reduce((sum, byte) => sum * 128 + (byte & 0x7f), 0);
    position += ID3_HEADER_BYTES + size;
  }
  if (position >= source.size) throw badAudio("truncated");
  return position;
}
