import { badAudio } from "../badAudio";
import { BadAudioError } from "../decoder";
import type { ByteSource } from "./byteSource";
import { MOST_CHUNKS } from "./chunks";
import type { Container } from "./container";

interface Box {
  type: string;
  start: number;
  end: number;
}

const PROTECTED_CODECS = ["drms", "enca"];
// From the start of the "stsd" box's contents.
const CODEC_OFFSET = 12;
const ALAC_BIT_DEPTH_OFFSET = 61;

export async function readM4a(source: ByteSource): Promise<Container> {
  const boxes = await readBoxes(source, { start: 0, end: source.size });
  const movie = boxes.find(({ type }) => type === "moov");
  // The index is often written last, so it is the first thing to go missing.
  if (!movie) throw badAudio("truncated");
  if (!boxes.some(({ type }) => type === "mdat")) throw badAudio("no_audio");

  const description = await findSoundDescription(source, movie);
  const codec = await source.tag(description.start + CODEC_OFFSET);
  if (PROTECTED_CODECS.includes(codec)) {
    throw new BadAudioError("unsupported", "The file is copy-protected.");
  }
  const depthAt = description.start + ALAC_BIT_DEPTH_OFFSET;
  return {
    format: "m4a",
    bitDepth:
      codec === "alac" ? (await source.read(depthAt, 1)).readUInt8() : null,
    playsEverywhere:
      codec === "mp4a" && !boxes.some(({ type }) => type === "moof"),
    isStrict: true,
  };
}

async function findSoundDescription(
  source: ByteSource,
  movie: Box,
): Promise<Box> {
  for (const track of await readBoxes(source, movie)) {
    if (track.type !== "trak") continue;
    const handler = await descend(source, track, ["mdia", "hdlr"]);
    if ((await source.tag(handler.start + 8)) === "soun") {
      return descend(source, track, ["mdia", "minf", "stbl", "stsd"]);
    }
  }
  throw badAudio("no_audio");
}

async function descend(
  source: ByteSource,
  parent: Box,
  path: string[],
): Promise<Box> {
  let box: Box | undefined = parent;
  for (const wanted of path) {
    box = (await readBoxes(source, box)).find(({ type }) => type === wanted);
    if (!box) throw badAudio("damaged");
  }
  return box;
}

async function readBoxes(
  source: ByteSource,
  parent: Omit<Box, "type">,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let position = parent.start;
  while (position + 8 <= parent.end && boxes.length < MOST_CHUNKS) {
    const header = await source.read(position, 8);
    const type = header.toString("latin1", 4);
    let start = position + 8;
    let size = header.readUInt32BE(0) || parent.end - position;
    if (size === 1) {
      size = Number((await source.read(start, 8)).readBigUInt64BE());
      start += 8;
    }
    if (size < 8 || position + size > parent.end) {
      if (["moov", "mdat", "moof"].includes(type)) throw badAudio("truncated");
      // Anything else is a tag that some program put on the end.
      break;
    }
    position += size;
    boxes.push({ type, start, end: position });
  }
  return boxes;
}
