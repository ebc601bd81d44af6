import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll } from "vitest";

import { measure } from "@mixver/audio/measure";
import {
  removeScratchFolders,
  scratchFolder,
} from "@mixver/testkit/serverProcess";

const folder = scratchFolder();
afterAll(removeScratchFolders);

/** A new path with no extension, and with characters that ffmpeg could misread. */
export const newPath = () => join(folder, `-a b:100%d 夜 ${randomUUID()}`);

export function fileOf(bytes) {
  const path = newPath();
  writeFileSync(path, bytes);
  return path;
}

export function refusalOf(decoder, bytes) {
  return decoder.inspect(fileOf(bytes)).then(
    () => "accepted",
    (error) => error.kind ?? error,
  );
}

/** Master Check's result for a file. */
export async function measureFile(decoder, source) {
  const target = newPath();
  await decoder.writeMeteringPcm(source, target);
  const pcm = new Uint8Array(readFileSync(target));
  return measure({
    readRange: async (start, end) => pcm.slice(start, end).buffer,
    checkpoint() {},
  });
}
