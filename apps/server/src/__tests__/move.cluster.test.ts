import { createHash } from "node:crypto";
import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { signUp } from "@mixver/testkit/client";
import {
  removeScratchFolders,
  runMixver,
  scratchFolder,
  startServerProcess,
} from "@mixver/testkit/serverProcess";

import { withContext } from "../openContext";
import { readSettings } from "../settings";
import { allRows } from "./allRows";
import { fillAccount } from "./fullAccount";
import { freshStorage } from "./storage";

let source;
let account;
let owned;

beforeAll(async () => {
  source = await startServerProcess();
  account = await signUp(source.url);
  owned = await fillAccount(account, await signUp(source.url));
});
afterAll(() => source.stop().then(removeScratchFolders));

async function freshTarget() {
  const target = await freshStorage();
  onTestFinished(target.remove);
  return target.env;
}

const move = (target, DATA_DIR = source.dataDir) =>
  runMixver(["move"], { env: { ...target, DATA_DIR } });

function filesIn(folder) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

const fingerprint = (folder) =>
  filesIn(folder).map((path) => [
    path,
    createHash("sha256").update(readFileSync(path)).digest("hex"),
  ]);

/** Without what names an open upload, which differs between stores. */
const rowsIn = (env) =>
  withContext(readSettings(env, false), async ({ db }) =>
    Object.entries(await allRows(db))
      .flatMap(([table, rows]) =>
        rows.map(
          ({ storeUploadId, receipt, ...row }) => table + JSON.stringify(row),
        ),
      )
      .sort(),
  );

test("a library that is in use is not moved", async () => {
  const { code, output } = await move(await freshTarget());
  expect([code, output]).toEqual([1, expect.stringContaining("Stop it first")]);
});

test("everything arrives and goes on working, and the source is untouched", async () => {
  const original = await account.get(owned.version.downloadUrl);
  await source.stop();
  const target = await freshTarget();
  const before = fingerprint(source.dataDir);

  expect(await move(target)).toMatchObject({ code: 0 });
  expect((await move(target)).output).toContain("already has accounts");
  expect(fingerprint(source.dataDir)).toEqual(before);
  expect(await rowsIn(target)).toEqual(
    await rowsIn({ DATA_DIR: source.dataDir }),
  );

  const moved = await startServerProcess({ env: target });
  onTestFinished(() => moved.stop());
  account.baseUrl = moved.url;
  expect((await account.get(owned.version.downloadUrl)).equals(original)).toBe(
    true,
  );
  const { artworkUrl } = await account.get(`/share/${owned.link.id}`);
  expect((await account.send("GET", artworkUrl)).status).toBe(200);

  const { id, file } = owned.unfinished;
  expect((await account.get(`/versions/${id}/parts`)).missing).toEqual([1]);
  expect(await account.finishUpload(id, file)).toMatchObject({
    uploadStatus: "ready",
    sha256: createHash("sha256").update(file).digest("hex"),
  });
});

test("an original that was already damaged is named", async () => {
  await source.stop();
  const copy = scratchFolder();
  cpSync(source.dataDir, copy, { recursive: true });
  writeFileSync(
    filesIn(copy).find((path) => path.endsWith("original.wav")),
    "rot",
  );
  const { code, output } = await move(await freshTarget(), copy);
  expect(output).toMatch(/DAMAGED: Unreleased Secret v\d/);
  expect(code).toBe(1);
});
