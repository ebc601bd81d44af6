import type { Waveform } from "@mixver/contract/versions";

import type { Context } from "../../context";
import { found } from "../../errors";
import { findPeaks } from "../../repos/versions";

export function packPeaks(peaks: number[]): string {
  return Buffer.from(peaks).toString("base64");
}

export function unpackPeaks(packed: string): number[] {
  return [...Buffer.from(packed, "base64")];
}

/** The caller has checked that the version may be seen. */
export async function readWaveform(
  ctx: Context,
  versionId: string,
): Promise<Waveform> {
  const packed = found(await findPeaks(ctx.db, versionId), "Waveform");
  return { peaks: unpackPeaks(packed) };
}
