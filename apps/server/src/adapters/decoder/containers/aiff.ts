import { badAudio } from "../badAudio";
import type { ByteSource } from "./byteSource";
import { readChunks, type Chunk } from "./chunks";
import type { Container } from "./container";

const COMMON_BYTES = { aiff: 18, aifc: 22 };
// AIFF-C's codecs that are PCM by another name, and their bit depths.
const PCM_CODECS: Record<string, number> = {
  in24: 24,
  in32: 32,
  fl32: 32,
  fl64: 64,
};
const PLAIN_CODECS = ["none", "twos", "sowt", "raw "];

export async function readAiff(
  source: ByteSource,
  formStart: number,
): Promise<Container> {
  const isAifc = (await source.tag(formStart + 8)) === "AIFC";
  let common: Buffer | undefined;
  let sound: Chunk | undefined;
  for await (const chunk of readChunks(source, formStart, "BE")) {
    if (chunk.id === "SSND") sound = chunk;
    if (chunk.id === "COMM") {
      common = await source.read(
        chunk.start,
        COMMON_BYTES[isAifc ? "aifc" : "aiff"],
      );
    }
    if (common && sound) break;
  }
  if (!sound) throw badAudio("no_audio");
  if (!common) throw badAudio("damaged");
  if (sound.start + sound.size > source.size) throw badAudio("truncated");

  const codec = isAifc ? common.toString("latin1", 18).toLowerCase() : "none";
  return {
    format: "aiff",
    bitDepth: PLAIN_CODECS.includes(codec)
      ? common.readUInt16BE(6)
      : (PCM_CODECS[codec] ?? null),
    playsEverywhere: false,
  };
}
