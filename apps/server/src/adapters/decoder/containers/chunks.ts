import { badAudio } from "../badAudio";
import type { ByteSource } from "./byteSource";

export interface Chunk {
  id: string;
  /** Where its contents begin. */
  start: number;
  size: number;
}

/** Far more than any program writes before the audio. */
export const MOST_CHUNKS = 10_000;

/** The chunks of a WAV or AIFF file, which differ only in byte order. */
export async function* readChunks(
  source: ByteSource,
  formStart: number,
  byteOrder: "LE" | "BE",
): AsyncGenerator<Chunk> {
  let position = formStart + 12;
  for (let count = 0; position < source.size; count++) {
    if (count === MOST_CHUNKS) throw badAudio("damaged");
    const header = await source.read(position, 8);
    const size = header[`readUInt32${byteOrder}`](4);
    yield { id: header.toString("latin1", 0, 4), start: position + 8, size };
    position += 8 + size;
    // Some programs leave out the zero that pads a chunk to an even size.
    if (size % 2 === 1 && !(await source.peek(position, 1))[0]) position++;
  }
  const formSize = (await source.read(formStart + 4, 4))[
    `readUInt32${byteOrder}`
  ]();
  if (formStart + 8 + formSize > source.size) throw badAudio("truncated");
}
