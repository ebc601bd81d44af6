import { createReadStream, createWriteStream } from "node:fs";
import { join } from "node:path";
import { Writable, type Readable } from "node:stream";
import { finished } from "node:stream/promises";

import { VERSION_LIMITS } from "@mixver/contract/versions";

import { sha256OffThread } from "../../adapters/hashThread";
import type { Context } from "../../context";
import { AppError } from "../../errors";
import { sha256Of } from "../versions/checksums";

export interface PartBytes {
  sha256: string;
  read(): AsyncIterable<Uint8Array>;
}

/**
 * A few parts at a time wait in memory, which is fastest; any more wait on
 * disk. A buffer takes up memory only once it has been written to.
 */
const idleBuffers = Array.from(
  { length: 4 },
  () => new SharedArrayBuffer(VERSION_LIMITS.partBytes),
);

/** Unlike `pipeline`, it leaves the request open, so a refusal can be answered. */
async function pipeExactly(
  body: Readable,
  size: number,
  target: Writable,
): Promise<void> {
  const refuse = (kind: "too_large" | "invalid"): unknown =>
    target.destroy(
      new AppError(kind, `This part must have exactly ${size} bytes.`),
    );
  let received = 0;
  body.on("data", (chunk: Buffer) => {
    received += chunk.length;
    if (received > size) refuse("too_large");
  });
  body.pipe(target, { end: false });
  finished(body).then(
    () => (received === size ? target.end() : refuse("invalid")),
    () => refuse("invalid"),
  );
  try {
    await finished(target);
  } finally {
    body.unpipe(target).resume();
  }
}

async function intoMemory(
  body: Readable,
  bytes: Buffer<SharedArrayBuffer>,
): Promise<PartBytes> {
  let filled = 0;
  const target = new Writable({
    write(chunk: Buffer, _encoding, done) {
      // Into shared memory, `fill` is several times faster than `copy`.
      bytes.fill(chunk, filled, filled + chunk.length);
      filled += chunk.length;
      done();
    },
  });
  await pipeExactly(body, bytes.length, target);
  return {
    sha256: await sha256OffThread(bytes),
    async *read() {
      yield bytes;
    },
  };
}

async function ontoDisk(
  body: Readable,
  size: number,
  path: string,
): Promise<PartBytes> {
  // Small, as dozens of these can share one turn of the event loop.
  const options = { highWaterMark: 64 * 1024 };
  await pipeExactly(body, size, createWriteStream(path, options));
  async function* read(): AsyncIterable<Uint8Array> {
    yield* createReadStream(path, options);
  }
  return { sha256: await sha256Of(read()), read };
}

/** Takes in a whole part and hashes it, before it may touch the upload. */
export async function withPartBytes(
  ctx: Context,
  body: Readable,
  size: number,
  use: (bytes: PartBytes) => Promise<void>,
): Promise<void> {
  const buffer = idleBuffers.pop();
  if (!buffer) {
    return ctx.media.withScratch(async (folder) =>
      use(await ontoDisk(body, size, join(folder, "part"))),
    );
  }
  try {
    await use(await intoMemory(body, Buffer.from(buffer, 0, size)));
  } finally {
    idleBuffers.push(buffer);
  }
}
