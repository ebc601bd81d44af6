import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import Fastify from "fastify";
import { afterAll, expect, test } from "vitest";

import {
  removeScratchFolders,
  scratchFolder,
} from "@mixver/testkit/serverProcess";

import { sendStaticFile } from "../support/staticFiles";

const SCRIPT = "entry-0123456789abcdef0123456789abcdef.js";
const source = "console.log('夜');\n".repeat(100);
const site = join(scratchFolder(), "site");
mkdirSync(site);
writeFileSync(join(site, SCRIPT), source);
writeFileSync(join(site, "index.html"), "<p>first</p>");
writeFileSync(join(site, "../secret.txt"), "outside");
afterAll(removeScratchFolders);

const app = Fastify().get("/", async (request, reply) => {
  if (await sendStaticFile(request, reply, site, request.query.name)) return;
  return reply.code(404).send();
});
const get = (name, headers = {}) =>
  app.inject({ url: "/", query: { name }, headers });

test.each([
  ["gzip, deflate, br", "br", brotliDecompressSync],
  ["gzip", "gzip", gunzipSync],
  ["", undefined, (bytes) => bytes],
])("a client that accepts %j gets %s", async (accepted, encoding, decode) => {
  const { headers, rawPayload } = await get(SCRIPT, {
    "accept-encoding": accepted,
  });
  expect(headers["content-encoding"]).toBe(encoding);
  expect(headers["content-type"]).toMatch(/javascript; charset=utf-8/);
  expect(headers["cache-control"]).toContain("immutable");
  expect(decode(rawPayload).toString()).toBe(source);
});

test("a page is checked on each visit, and a rebuild shows at once", async () => {
  const { headers } = await get("index.html");
  expect(headers["cache-control"]).toBe("no-cache");
  const cached = { "if-none-match": headers.etag };
  expect((await get("index.html", cached)).statusCode).toBe(304);
  writeFileSync(join(site, "index.html"), "<p>the second</p>");
  expect((await get("index.html", cached)).body).toBe("<p>the second</p>");
});

test.each(["../secret.txt", "", "missing.js", "index.html/x"])(
  "%j is not served",
  async (name) => {
    expect((await get(name)).statusCode).toBe(404);
  },
);
