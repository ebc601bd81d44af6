import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { buffer } from "node:stream/consumers";
import { beforeAll, expect, test } from "vitest";

import { synthesizeWav } from "@mixver/testkit/wav";

import { useTestServer } from "../../__tests__/harness";
import { rawRequest } from "../../__tests__/rawHttp";
import { authenticate } from "../../services/accounts/sessions";
import { mediaUrl, sessionGrant } from "../../services/media/signedUrls";

const server = useTestServer();
const wav = synthesizeWav({ seconds: 8, frequency: 441.3 });
const size = wav.length;
let account;
let version;

beforeAll(async () => {
  account = await server.signUp();
  version = await account.upload((await account.createProject()).id, wav);
});

const get = (headers = {}, method = "GET") =>
  server.nobody.send(method, version.audioUrl, undefined, headers);

test.each([
  ["bytes=0-1", 0, 1],
  ["bytes=0-", 0, size - 1],
  ["bytes=70001-", 70_001, size - 1],
  ["bytes=-100", size - 100, size - 1],
  [`bytes=-${size + 1}`, 0, size - 1],
  [`bytes=${size - 1}-${size + 500}`, size - 1, size - 1],
])("%s is those bytes", async (range, start, end) => {
  const { status, headers, body } = await get({ range });
  expect(status).toBe(206);
  expect(headers.get("content-range")).toBe(`bytes ${start}-${end}/${size}`);
  expect(headers.get("content-length")).toBe(`${end - start + 1}`);
  expect(body.equals(wav.subarray(start, end + 1))).toBe(true);
});

test.each([`bytes=${size}-`, "bytes=-0"])("%s is 416", async (range) => {
  const { status, headers } = await get({ range });
  expect([status, headers.get("content-range")]).toEqual([
    416,
    `bytes */${size}`,
  ]);
});

test.each([
  {},
  { range: "seconds=0-1" },
  { range: "bytes=0-1,500-600" },
  { range: "bytes=0-1", "if-range": '"another file"' },
])("%j gets the whole file", async (headers) => {
  const { status, body } = await get(headers);
  expect([status, body.equals(wav)]).toEqual([200, true]);
});

test("HEAD describes the file, and its ETag validates", async () => {
  const { status, headers, body } = await get({}, "HEAD");
  expect([status, body.length]).toEqual([200, 0]);
  expect(Object.fromEntries(headers)).toMatchObject({
    "accept-ranges": "bytes",
    "cache-control": "private, no-cache",
    "content-length": `${size}`,
    "content-type": "audio/wav",
    "x-content-type-options": "nosniff",
  });
  const etag = headers.get("etag");
  expect((await get({ "if-none-match": etag })).status).toBe(304);
  expect((await get({ range: "bytes=0-1", "if-range": etag })).status).toBe(
    206,
  );
});

test("a URL holds no token, and is the same after a restart", async () => {
  const ticket = Buffer.from(version.audioUrl.split("/")[2], "base64url");
  expect(version.audioUrl + ticket).not.toContain(account.token);
  await server.restart();
  const { audioUrl } = await account.get(`/versions/${version.id}`);
  expect(audioUrl).toBe(version.audioUrl);
  expect((await get()).status).toBe(200);
});

test("a signature opens only the file it was made for", async () => {
  const other = await account.upload(version.projectId);
  const [, , ticket] = other.audioUrl.split("/");
  const [, , , signature] = version.audioUrl.split("/");
  for (const name of [signature, "é.wav"]) {
    const { status } = await server.nobody.send(
      "GET",
      `/media/${ticket}/${name}`,
    );
    expect(status).toBe(404);
  }
});

test("signing out ends its URLs, and a download that is under way", async () => {
  const phone = await server.signUp({ email: account.user.email });
  // Far more than the sockets' buffers hold, so the server is still sending.
  const file = Buffer.alloc(24 * 1024 * 1024);
  const key = `${account.user.id}/large.jpg`;
  await server.ctx.media.put(key, file);
  const caller = await authenticate(server.ctx, phone.token, true);
  const url = mediaUrl(server.ctx, sessionGrant(caller), {
    kind: "stored",
    ref: key,
  });

  // A client that reads nothing cannot see the close, so watch the server's end.
  let serverEnd;
  const watch = ({ socket }) => (serverEnd = socket);
  subscribe("http.server.request.start", watch);
  const download = await rawRequest(server.url, "GET", url);
  unsubscribe("http.server.request.start", watch);
  expect(download.statusCode).toBe(200);
  await phone.post("/auth/sign-out");
  expect((await server.nobody.send("GET", url)).status).toBe(410);
  expect((await get()).status).toBe(200);

  await expect.poll(() => serverEnd.destroyed).toBe(true);
  await expect(buffer(download)).rejects.toThrow("aborted");
});
