import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Page } from "@playwright/test";

import type { Version, VersionPage } from "@mixver/contract/versions";
import type { ApiClient } from "@mixver/testkit/client";
import { scratchFolder } from "@mixver/testkit/serverProcess";

import { button } from "./controls";

export const versionRows = (page: Page) =>
  page.getByTestId("version-row").filter({ visible: true });

/** The list recycles its rows, so one is found by its number, not its place. */
export const versionRow = (page: Page, number: number) =>
  versionRows(page).filter({
    has: page.getByText(`v${number}`, { exact: true }),
  });

export const sha256 = (bytes: Uint8Array) =>
  createHash("sha256").update(bytes).digest("hex");

export function fileOnDisk(name: string, bytes: Uint8Array): string {
  const path = join(scratchFolder(), name);
  writeFileSync(path, bytes);
  return path;
}

/** Presses a button that opens the file picker, and picks these files. */
export async function pick(page: Page, name: string, ...paths: string[]) {
  const opening = page.waitForEvent("filechooser");
  await button(page, name).click();
  await (await opening).setFiles(paths);
}

export function confirmWith(page: Page, name: string) {
  return button(page.getByRole("dialog"), name).click();
}

export async function storedVersions(
  account: ApiClient,
  projectId: string,
): Promise<Version[]> {
  return (await account.get<VersionPage>(`/projects/${projectId}/versions`))
    .items;
}
