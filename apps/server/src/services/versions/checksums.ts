import { createHash } from "node:crypto";
import { open } from "node:fs/promises";

import { VERSION_LIMITS } from "@mixver/contract/versions";

/** Divides a part exactly, and keeps each turn of the event loop short. */
const CHUNK_BYTES = VERSION_LIMITS.partBytes / 8;

export async function sha256Of(
  bytes: AsyncIterable<Uint8Array>,
): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of bytes) hash.update(chunk);
  return hash.digest("hex");
}

/** The SHA-256 of a file and of each of its parts, from one reading. */
export async function hashWholeAndParts(
  path: string,
): Promise<{ whole: string; parts: string[] }> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const buffer = Buffer.allocUnsafe(Math.min(size, CHUNK_BYTES));
    const whole = createHash("sha256");
    const parts: string[] = [];
    for (let start = 0; start < size; start += VERSION_LIMITS.partBytes) {
      const part = createHash("sha256");
      const end = Math.min(size, start + VERSION_LIMITS.partBytes);
      for (let position = start; position < end; position += CHUNK_BYTES) {
        const { bytesRead } = await file.read(buffer, { position });
        whole.update(buffer.subarray(0, bytesRead));
        part.update(buffer.subarray(0, bytesRead));
      }
      parts.push(part.digest("hex"));
    }
    return { whole: whole.digest("hex"), parts };
  } finally {
    await file.close();
  }
}
