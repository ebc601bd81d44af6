import type { Context } from "../../context";
import { AppError } from "../../errors";

/** Left free for the database, so that notes and comments still save. */
export const RESERVED_BYTES = 256 * 1024 * 1024;

export async function assertDiskSpace(
  ctx: Context,
  neededBytes: number,
): Promise<void> {
  const freeBytes = await ctx.media.freeBytes();
  if (freeBytes - neededBytes < RESERVED_BYTES) {
    throw new AppError(
      "disk_full",
      "The server's disk is nearly full. Nothing was lost; free some space there and try again.",
    );
  }
}
