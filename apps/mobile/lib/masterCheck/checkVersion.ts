import { measure } from "@mixver/audio/measure";

import { saveMasterCheck } from "@/lib/api/loudness";
import { readMeteringRange } from "@/lib/api/metering";
import type { VersionRef } from "@/lib/api/versionCache";

// The meter shares a thread with the interface, and hands it back this often.
const TURN_MS = 30;

/** Measures a version on this device and saves the result. A cancel saves none. */
export async function checkVersion(
  { id, projectId, number }: VersionRef,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const stopIfCancelled = (): void => {
    if (signal.aborted) throw new Error("The check was cancelled.");
  };
  let turnEnds = 0;
  const measurement = await measure({
    readRange: (start, end) => readMeteringRange(id, start, end, signal),
    async checkpoint(fraction) {
      if (performance.now() >= turnEnds) {
        onProgress(fraction);
        await new Promise((resume) => setTimeout(resume));
        turnEnds = performance.now() + TURN_MS;
      }
      stopIfCancelled();
    },
  });
  stopIfCancelled();
  await saveMasterCheck({
    version: { id, projectId, number },
    check: { ...measurement, measuredAt: new Date().toISOString() },
  });
}
