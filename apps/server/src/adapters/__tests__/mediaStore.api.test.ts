import { randomBytes } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { expect, test } from "vitest";

import { useTestServer } from "../../__tests__/harness";
import { MissingMediaError } from "../mediaStore";

// The disk store and the S3 store must both pass, each in its own run.
const server = useTestServer();
const PART_BYTES = 5 * 1024 * 1024;

const write = (upload, number, bytes) =>
  server.ctx.media.writePart(
    upload,
    { number, offset: (number - 1) * PART_BYTES, size: bytes.length },
    Readable.from([bytes]),
  );

async function begin(key) {
  return { key, uploadId: await server.ctx.media.beginUpload(key) };
}

test("a file is read back whole, by range and as a local file", async () => {
  const { media } = server.ctx;
  await media.put("a/b/file", Buffer.from("0123456789"));
  expect(await media.size("a/b/file")).toBe(10);
  const range = await media.read("a/b/file", { start: 2, end: 4 });
  expect(String(await buffer(range))).toBe("234");
  const local = await media.withLocalFile("a/b/file", async (path) =>
    readFileSync(path, "utf8"),
  );
  expect(local).toBe("0123456789");

  await media.remove("a/b/file");
  expect(await media.size("a/b/file")).toBeNull();
  await expect(media.read("a/b/file")).rejects.toThrow(MissingMediaError);
});

test("parts in any order become one file, unseen until it is whole", async () => {
  const { media } = server.ctx;
  const bytes = randomBytes(PART_BYTES + 10);
  const upload = await begin("parts/file");
  const second = await write(upload, 2, bytes.subarray(PART_BYTES));
  const first = await write(upload, 1, bytes.subarray(0, PART_BYTES));
  expect(await media.size(upload.key)).toBeNull();

  await media.completeUpload(upload, [first, second]);
  await media.completeUpload(upload, [first, second]);
  await expect(write(upload, 2, Buffer.from("late"))).rejects.toThrow(
    MissingMediaError,
  );
  expect((await buffer(await media.read(upload.key))).equals(bytes)).toBe(true);
});

test("removing a folder takes its uploads, and spares a longer name", async () => {
  const { media } = server.ctx;
  await media.put("song/v1/file", Buffer.from("gone"));
  await media.put("songs/v1/file", Buffer.from("kept"));
  const upload = await begin("song/v2/file");
  const tag = await write(upload, 1, Buffer.from("part"));

  await media.removePrefix("song");
  await media.removePrefix("song");
  const keys = await server.mediaKeys();
  expect(keys.filter((key) => key.startsWith("song"))).toEqual([
    "songs/v1/file",
  ]);
  await expect(media.completeUpload(upload, [tag])).rejects.toThrow(
    MissingMediaError,
  );
});

test("a scratch folder goes even when its work fails", async () => {
  let lent;
  const work = server.ctx.media.withScratch(async (folder) => {
    lent = folder;
    throw new Error("No good");
  });
  await expect(work).rejects.toThrow("No good");
  expect(existsSync(lent)).toBe(false);
});
