import { readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, expect, it, onTestFinished } from "vitest";

import { removeScratchFolders } from "@mixver/testkit/serverProcess";

import { reread } from "../../services/versions/__tests__/support";
import { mixver, pathOf, startLibrary } from "./library";

afterAll(removeScratchFolders);

it("names each damaged or missing original, while the server runs", async () => {
  const { server, me, versions } = await startLibrary();
  onTestFinished(async () => void (await server.stop()));
  const [flipped, intact, removed] = versions;
  await me.delete(`/versions/${removed.id}`);
  const path = pathOf(server.dataDir, flipped);
  const bytes = readFileSync(path);
  rmSync(pathOf(server.dataDir, removed));
  writeFileSync(path, bytes.with(500, bytes[500]! ^ 1));

  const { code, output } = await mixver(server.dataDir, "verify");
  expect(code).toBe(1);
  expect(output).toContain("DAMAGED: Night Drive v1, take 1.wav");
  expect(output).toContain("MISSING: Night Drive v3, take 3.wav");
  expect(output).toContain("Checked 3 of 3");
  expect(output).not.toContain("take 2");
  expect((await reread(me, flipped)).damagedAt).not.toBeNull();
  expect((await reread(me, intact)).damagedAt).toBeNull();

  writeFileSync(path, bytes);
  await me.delete(`/versions/${removed.id}?forever=true`);
  expect(await mixver(server.dataDir, "verify")).toMatchObject({
    code: 0,
    output: expect.stringContaining("intact (2 checked)"),
  });
  expect((await reread(me, flipped)).damagedAt).toBeNull();

  await server.stop();
  renameSync(join(server.dataDir, "media"), join(server.dataDir, "elsewhere"));
  expect(await mixver(server.dataDir)).toMatchObject({
    code: 1,
    output: expect.stringMatching(/media folder .* is missing/),
  });
});
