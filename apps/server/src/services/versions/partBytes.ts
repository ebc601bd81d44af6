import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import type { Context } from "../../context";
import { AppError } from "../../errors";

export interface PartBytes {
  sha256: string;
  read(): AsyncIterable<Uint8Array>;
}

const highWaterMark = 1024 * 1024;

async function* exactly(body: Readable, size: number): AsyncGenerator<Buffer> {
  let received = 0;
  // The request is left open, so that a refusal can still be answered.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    received += (chunk as Buffer).length;
    if (received > size) break;
    yield chunk as Buffer;
  }
  if (received !== size) {
    throw new AppError(
      received > size ? "too_large" : "invalid",
      `This part must have exactly ${size} bytes.`,
    );
  }
}

/** Takes in a whole part and hashes it, before it may touch the upload. */
export function withPartBytes(
  ctx: Context,
  body: Readable,
  size: number,
  use: (bytes: PartBytes) => Promise<void>,
): Promise<void> {
  return ctx.media.withScratch(async (folder) => {
    const path = join(folder, "part");
    const hash = createHash("sha256");
    await pipeline(
      async function* () {
        for await (const chunk of exactly(body, size)) {
          hash.update(chunk);
          yield chunk;
        }
      },
      createWriteStream(path, { highWaterMark }),
    );
    await use({
      sha256: hash.digest("hex"),
      async *read() {
        yield* createReadStream(path, { highWaterMark });
      },
    });
  });
}
