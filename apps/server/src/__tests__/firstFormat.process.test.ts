// firstFormat/ is a data folder as the first release wrote it, with what the
// API answered then. Every later release must open it, so it is never remade.
import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { afterAll, beforeAll, expect, it } from "vitest";

import { ApiClient } from "@mixver/testkit/client";
import {
  removeScratchFolders,
  runMixver,
  scratchFolder,
} from "@mixver/testkit/serverProcess";

import { sha256, shortWav } from "../services/versions/__tests__/support";
import { TestServer } from "./harness";

const FIXTURE = join(import.meta.dirname, "firstFormat");
const then = JSON.parse(readFileSync(join(FIXTURE, "answers.json"), "utf8"));

function copyOfFixture() {
  const folder = scratchFolder();
  cpSync(join(FIXTURE, "data"), folder, { recursive: true });
  return folder;
}

const server = new TestServer({
  env: {
    DATA_DIR: copyOfFixture(),
    DATABASE_URL: "",
    S3_BUCKET: "",
    S3_ENDPOINT: "",
  },
});
let me: ApiClient;

beforeAll(async () => {
  server.clock.set(then.madeAt);
  await server.start();
  await server.jobsDone();
  me = new ApiClient(server.url, then.token);
});

afterAll(async () => {
  await server.stop();
  removeScratchFolders();
});

it("has a row in every table that an embedded server writes to", () => {
  const db = new Database(join(copyOfFixture(), "mixver.db"));
  const empty = db
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all()
    .filter((table) => !db.prepare(`select 1 from ${table}`).get());
  db.close();
  expect(empty).toEqual(["socket_io_attachments"]);
});

it("answers as it did, to the same sign-in and signed URLs", async () => {
  for (const [path, answer] of Object.entries(then.answers)) {
    expect(await me.get(path), path).toMatchObject(answer as object);
  }
  for (const [url, checksum] of Object.entries(then.files)) {
    expect(sha256(await server.nobody.get(url)), url).toBe(checksum);
  }
  expect(await server.nobody.get(`/share/${then.linkId}`)).toMatchObject({
    label: "Rough",
    comments: [{ authorName: "Kit" }],
  });
  const { rows } = await sql`pragma foreign_key_check`.execute(server.ctx.db);
  expect(rows).toEqual([]);
});

it("goes on with its unfinished upload and its numbers", async () => {
  expect(await me.finishUpload(then.unfinishedId, shortWav())).toMatchObject({
    number: 6,
    uploadStatus: "ready",
  });
  expect((await me.upload(then.projectId, shortWav())).number).toBe(7);
});

it("passes verify", async () => {
  const env = { DATA_DIR: copyOfFixture() };
  expect(await runMixver(["verify"], { env })).toMatchObject({
    code: 0,
    output: expect.stringContaining("(3 checked)"),
  });
});
