import { dotted, formatSize } from "@/lib/format";
import type { Progress, Upload } from "@/stores/uploads";

function timeLeft(seconds: number): string {
  if (seconds < 59) return `${Math.max(1, Math.ceil(seconds))} s left`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? `${minutes} min left`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min left`;
}

/** One line on how a running upload is getting on. */
export function describeProgress(
  { sizeBytes, isRepair }: Pick<Upload, "sizeBytes" | "isRepair">,
  { phase, sentBytes, bytesPerSec }: Progress,
): string {
  const percent = `${Math.floor((100 * sentBytes) / sizeBytes) || 0}%`;
  switch (phase) {
    case "queued":
      return dotted("Queued", formatSize(sizeBytes));
    case "waiting":
      return dotted(percent, "Waiting for the server");
    case "processing":
      return isRepair ? "Checking the checksum…" : "Checking the audio…";
    case "sending":
      return bytesPerSec
        ? dotted(
            percent,
            `${formatSize(bytesPerSec)}/s`,
            timeLeft((sizeBytes - sentBytes) / bytesPerSec),
          )
        : `${percent} of ${formatSize(sizeBytes)}`;
  }
}
