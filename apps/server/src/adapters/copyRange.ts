import type { FileHandle } from "node:fs/promises";
import type { Writable } from "node:stream";
import pLimit from "p-limit";

import type { ByteRange } from "./mediaStore";

const CHUNK_BYTES = 512 * 1024;
const MAX_SPARE_BUFFERS = 32;
const spareBuffers: Buffer[] = [];
// Else a crowd's chunks all land in one turn of the event loop, and the API waits.
const inTurn = pLimit(16);

/**
 * Writes part of a file to `destination` and ends it, or stops when that
 * closes. It fills one buffer over and over: a read stream's new buffer for
 * each chunk costs more than the copying does, and memory with it.
 */
export async function copyRange(
  file: FileHandle,
  { start, end }: ByteRange,
  destination: Writable,
): Promise<void> {
  let resume = (): void => {};
  destination.once("close", () => resume());
  const buffer = spareBuffers.pop() ?? Buffer.allocUnsafeSlow(CHUNK_BYTES);

  for (let position = start; position <= end;) {
    const length = Math.min(CHUNK_BYTES, end + 1 - position);
    const { bytesRead } = await inTurn(() =>
      file.read(buffer, 0, length, position),
    );
    if (bytesRead === 0) throw new Error("The file is shorter than it was");
    if (destination.destroyed) return;
    position += bytesRead;
    const isSent = await new Promise<boolean | void>((resolve) => {
      resume = resolve;
      destination.write(buffer.subarray(0, bytesRead), (error) =>
        resolve(!error),
      );
    });
    // The buffer is not used again, as the closing socket may still hold it.
    if (!isSent) return;
  }
  destination.end();
  if (spareBuffers.length < MAX_SPARE_BUFFERS) spareBuffers.push(buffer);
}
