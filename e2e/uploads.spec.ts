import { writeFileSync } from "node:fs";
import type { Page } from "@playwright/test";

import { VERSION_LIMITS, type UploadParts } from "@mixver/contract/versions";
import { signIn } from "@mixver/testkit/appPage";
import { signUp, type ApiClient } from "@mixver/testkit/client";
import { startServerProcess } from "@mixver/testkit/serverProcess";
import { synthesizeWav } from "@mixver/testkit/wav";

import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  fileOnDisk,
  pick,
  sha256,
  storedVersions,
  versionRow,
} from "./support/versions";

const LAST_PART = "**/audio?part=2";

// Two parts, yet only seconds of audio for the server to work through.
const bounce = synthesizeWav({ seconds: 6, sampleRate: 192_000, bitDepth: 32 });
const withOneByteChanged = (at: number) =>
  Buffer.from(bounce).fill(bounce[at]! ^ 1, at, at + 1);

function partsSentBy(page: Page): string[] {
  const sent: string[] = [];
  page.on("request", (request) => {
    const part = new URL(request.url()).searchParams.get("part");
    if (part) sent.push(part);
  });
  return sent;
}

/** Uploads until the network drops, between the two parts. */
async function uploadFirstPart(page: Page, path: string) {
  await page.route(LAST_PART, (route) => route.abort("connectionreset"));
  await pick(page, "Upload version", path);
  await expect(page.getByTestId("upload-strip")).toContainText(
    "91% · Waiting for the server",
  );
}

async function newest(account: ApiClient, projectId: string) {
  return (await storedVersions(account, projectId))[0]!;
}

test("an upload outlasts a dropped network and a killed server", async ({
  page,
}) => {
  let server = await startServerProcess();
  try {
    const account = await signUp(server.url);
    const { id } = await account.createProject();
    await account.upload(id);
    await signIn(page, account);
    await page.goto(`${server.url}/app/project/${id}`);
    const sent = partsSentBy(page);

    await uploadFirstPart(page, fileOnDisk("Song.wav", bounce));
    await expect(versionRow(page, 1)).toContainText("Current");
    await page.getByRole("tab", { name: "Home" }).click();
    await expect(page.getByTestId("upload-strip")).toContainText("v2");

    await server.stop("SIGKILL");
    await page.unroute(LAST_PART);
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await page.getByTestId("upload-strip").click();
    server = await startServerProcess({
      env: { DATA_DIR: server.dataDir, PORT: new URL(server.url).port },
    });

    await expect(versionRow(page, 2)).toContainText("Current");
    await expect(page.getByTestId("upload-strip")).toBeHidden();
    expect((await newest(account, id)).sha256).toBe(sha256(bounce));
    expect(sent.filter((part) => part === "1")).toHaveLength(1);
  } finally {
    await server.stop();
  }
});

test("after a reload it asks for the file, and never joins two files", async ({
  account,
  openApp,
}) => {
  const { id } = await account.createProject();
  const page = await openApp(`/project/${id}`);
  const row = page.getByTestId("upload-row");
  const path = fileOnDisk("Song.wav", bounce);
  await uploadFirstPart(page, path);
  await page.reload();
  await expect(row).toContainText("Choose the file again");
  await page.unroute(LAST_PART);
  const sent = partsSentBy(page);

  const rebounce = withOneByteChanged(VERSION_LIMITS.partBytes - 1);
  await pick(page, "Choose file", fileOnDisk("Song.wav", rebounce));
  await expect(row).toContainText("not the file that the upload began with");
  const parts = `/versions/${(await newest(account, id)).id}/parts`;
  expect((await account.get<UploadParts>(parts)).missing).toEqual([2]);

  await pick(page, "Choose the first file", path);
  await expect(versionRow(page, 1)).toContainText("Current");
  expect((await newest(account, id)).sha256).toBe(sha256(bounce));
  expect(sent).toEqual(["2"]);

  await test.step("a file bounced over mid-upload can start over", async () => {
    await uploadFirstPart(page, path);
    writeFileSync(path, rebounce);
    await page.unroute(LAST_PART);
    await pick(page, "Choose file", path);
    await button(row, "Start over with this one").click();
    await expect(versionRow(page, 2)).toContainText("Current");
    expect((await newest(account, id)).sha256).toBe(sha256(rebounce));
  });
});
