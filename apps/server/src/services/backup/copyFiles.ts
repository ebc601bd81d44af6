import { createReadStream } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { MissingMediaError, type MediaStore } from "../../adapters/mediaStore";
import type { Context } from "../../context";
import type { Original } from "../../repos/originals";
import { sha256Of } from "../versions/checksums";
import { isDerivedKey } from "../versions/mediaKeys";

type CopyOutcome = "present" | "copied" | "faulty";

/** False if the file has gone, or `accept` turns the copy down. */
export function copyFile(
  ctx: Context,
  target: MediaStore,
  key: string,
  accept?: (path: string) => Promise<boolean>,
): Promise<boolean> {
  return target.withScratch(async (folder) => {
    const path = join(folder, "file");
    try {
      await writeFile(path, await ctx.media.read(key));
    } catch (error) {
      if (error instanceof MissingMediaError) return false;
      throw error;
    }
    if (accept && !(await accept(path))) return false;
    await target.putFile(key, path);
    return true;
  });
}

/**
 * Copies an original that the target lacks, or has in doubt. A damaged one is
 * better than none, but never takes the place of an earlier copy.
 */
export async function copyOriginal(
  ctx: Context,
  target: MediaStore,
  { originalKey, sizeBytes, sha256 }: Original,
  isInDoubt: boolean,
): Promise<CopyOutcome> {
  const sizeThere = await target.size(originalKey);
  if (sizeThere === sizeBytes && !isInDoubt) return "present";
  let isIntact = false;
  await copyFile(ctx, target, originalKey, async (path) => {
    isIntact = (await sha256Of(createReadStream(path))) === sha256;
    return isIntact || sizeThere === null;
  });
  return isIntact ? "copied" : "faulty";
}

/** Pictures, and whatever else cannot be made again. Gives how many were new. */
export async function copyOtherFiles(
  ctx: Context,
  target: MediaStore,
): Promise<number> {
  let copied = 0;
  for await (const key of ctx.media.list()) {
    if (isDerivedKey(key) || (await target.size(key)) !== null) continue;
    if (await copyFile(ctx, target, key)) copied++;
  }
  return copied;
}
