import { badAudio } from "../badAudio";
import type { ByteSource } from "./byteSource";
import type { Container } from "./container";

interface Frame {
  bytes: number;
  kbps: number;
  /** Where an encoder's "Xing" or "Info" summary would begin. */
  summaryOffset: number;
}

const MPEG1_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];
const SAMPLE_RATES = [44_100, 48_000, 32_000];
// By the header's version bits: MPEG 2.5, reserved, MPEG 2, MPEG 1.
const RATE_DIVISORS = [4, 0, 2, 1];
const SEARCH_BYTES = 64 * 1024;
const FRAMES_TO_TRUST = 3;

/** Walks the frames, since the headers can misstate the length severalfold. */
export async function readMp3(
  source: ByteSource,
  start: number,
): Promise<Container> {
  const first = await findFrames(source, start);
  if (first === null) throw badAudio("not_audio");
  const declared = await readDeclaredFrames(source, first);

  const bitrates = new Set<number>();
  let frames = 0;
  let hasGaps = false;
  for (let position: number | null = first; position !== null;) {
    const frame = parseFrame(await source.peek(position, 4));
    if (!frame) {
      position = await findFrames(source, position);
      hasGaps ||= position !== null;
      continue;
    }
    position += frame.bytes;
    if (position > source.size) throw badAudio("truncated");
    // The summary's own frame often has another bitrate.
    if (frames++ > 0) bitrates.add(frame.kbps);
  }
  if (frames < declared) throw badAudio("truncated");

  // Players seek by bitrate, so where it varies they miss a timed note.
  const playsEverywhere = bitrates.size <= 1 && !hasGaps;
  return { format: "mp3", bitDepth: null, playsEverywhere };
}

/** The next run of frames: one header alone could be chance. */
async function findFrames(
  source: ByteSource,
  from: number,
): Promise<number | null> {
  const bytes = await source.peek(from, SEARCH_BYTES);
  for (
    let at = bytes.indexOf(0xff);
    at >= 0;
    at = bytes.indexOf(0xff, at + 1)
  ) {
    let next = at;
    for (let found = 1; ; found++) {
      const frame = parseFrame(bytes.subarray(next, next + 4));
      if (!frame) break;
      next += frame.bytes;
      const isWholeFile = at === 0 && from + next >= source.size;
      if (found === FRAMES_TO_TRUST || isWholeFile) return from + at;
    }
  }
  return null;
}

async function readDeclaredFrames(
  source: ByteSource,
  first: number,
): Promise<number> {
  const offset = parseFrame(await source.peek(first, 4))?.summaryOffset ?? 0;
  const summary = await source.read(first + offset, 12);
  const hasCount =
    ["Xing", "Info"].includes(summary.toString("latin1", 0, 4)) &&
    summary.readUInt32BE(4) & 1;
  return hasCount ? summary.readUInt32BE(8) : 0;
}

function parseFrame(bytes: Buffer): Frame | null {
  if (bytes.length < 4) return null;
  const header = bytes.readUInt32BE();
  const isLayer3 = header >>> 21 === 0x7ff && ((header >> 17) & 3) === 1;
  const divisor = RATE_DIVISORS[(header >> 19) & 3];
  const isMpeg1 = divisor === 1;
  const kbps = (isMpeg1 ? MPEG1_KBPS : MPEG2_KBPS)[(header >> 12) & 15];
  const baseRate = SAMPLE_RATES[(header >> 10) & 3];
  if (!isLayer3 || !divisor || !kbps || !baseRate) return null;

  const padding = (header >> 9) & 1;
  const isMono = ((header >> 6) & 3) === 3;
  const samples = isMpeg1 ? 1152 : 576;
  const sideInfo = isMpeg1 ? (isMono ? 17 : 32) : isMono ? 9 : 17;
  return {
    bytes: Math.floor((samples * kbps * 125 * divisor) / baseRate) + padding,
    kbps,
    summaryOffset: 4 + sideInfo,
  };
}
