import { mkdir, mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";

import { HOUR_MS } from "../durations";
import { unlessMissing } from "./files";

const ABANDONED_AFTER_MS = 6 * HOUR_MS;

export async function withScratchIn<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, { recursive: true });
  const folder = await mkdtemp(join(parent, "mixver-"));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Removes what a killed process left behind, sparing other processes' work. */
export async function sweepScratch(parent: string): Promise<void> {
  for (const name of (await unlessMissing(readdir(parent))) ?? []) {
    const folder = join(parent, name);
    const stats = await unlessMissing(stat(folder));
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
      await rm(folder, { recursive: true, force: true });
    }
  }
}
