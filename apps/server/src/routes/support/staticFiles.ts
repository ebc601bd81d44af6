import { createHash } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import { join, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import send from "@fastify/send";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LRUCache } from "lru-cache";

import { unlessMissing } from "../../adapters/files";
import { hasCurrentCopy } from "./sendFile";

const ENCODERS = {
  br: (bytes: Buffer) =>
    promisify(brotliCompress)(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 5 },
    }),
  gzip: (bytes: Buffer) => promisify(gzip)(bytes),
  identity: async (bytes: Buffer) => bytes,
};
type Encoding = keyof typeof ENCODERS;

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico)$/;
const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

const encoded = new LRUCache<
  string,
  { bytes: Buffer; etag: string },
  { path: string; encoding: Encoding }
>({
  max: 500,
  ignoreFetchAbort: true,
  async fetchMethod(_key, _stale, { context: { path, encoding } }) {
    const bytes = await ENCODERS[encoding](await readFile(path));
    const hash = createHash("sha256").update(bytes).digest("base64url");
    return { bytes, etag: `"${hash}"` };
  },
});

function encodingFor({ headers }: FastifyRequest, path: string): Encoding {
  const accepted = String(headers["accept-encoding"]).split(/\s*,\s*/);
  const offered: Encoding[] = COMPRESSIBLE.test(path) ? ["br", "gzip"] : [];
  return offered.find((name) => accepted.includes(name)) ?? "identity";
}

/**
 * Sends a file of a built site, compressed once and then kept in memory.
 * False when the folder has no such file.
 */
export async function sendStaticFile(
  request: FastifyRequest,
  reply: FastifyReply,
  folder: string,
  name: string,
): Promise<boolean> {
  const path = join(folder, name);
  if (!path.startsWith(folder + sep)) return false;
  const stats = await unlessMissing(stat(path));
  if (!stats?.isFile()) return false;

  const encoding = encodingFor(request, path);
  const { bytes, etag } = await encoded.forceFetch(
    `${encoding} ${stats.mtimeMs} ${stats.size} ${path}`,
    { context: { path, encoding } },
  );
  const type = send.mime.getType(path) ?? "application/octet-stream";
  reply.headers({
    etag,
    "cache-control": HASHED_NAME.test(name)
      ? "public, max-age=31536000, immutable"
      : "no-cache",
    "content-type": /text|javascript/.test(type)
      ? `${type}; charset=utf-8`
      : type,
    vary: "accept-encoding",
    ...(encoding !== "identity" && { "content-encoding": encoding }),
  });
  await (hasCurrentCopy(request, etag)
    ? reply.code(304).send()
    : reply.send(bytes));
  return true;
}
