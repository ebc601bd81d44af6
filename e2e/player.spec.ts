import type { Page } from "@playwright/test";

import type { Version } from "@mixver/contract/versions";
import {
  heardOn,
  lengthenQueue,
  openPlayer,
  queueSongs,
  shortlyAfter,
  uploadSongs,
  watchAudio,
} from "@mixver/testkit/listening";

import { expectAccessible } from "./support/accessibility";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";

/** Top to bottom as drawn; the list reuses its rows in any order. */
const queueOrder = (page: Page) =>
  page.getByTestId("queue-row").evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((row) => /v1 · (\w)/.exec(row.textContent)?.[1])
      .join(""),
  );

async function seekByKeys(page: Page, halfMinutes: number) {
  const slider = page.getByRole("slider");
  await slider.press("Home");
  for (let press = 0; press < halfMinutes; press++)
    await slider.press("PageUp");
}

async function expectHeard(
  page: Page,
  song: Version,
  fromSec = 0,
  copy = /\.wav$/,
) {
  await expect
    .poll(() => heardOn(page))
    .toMatchObject([
      {
        src: expect.stringMatching(copy),
        durationSec: expect.closeTo(song.durationSec!, 0),
        positionSec: shortlyAfter(fromSec),
      },
    ]);
}

test.beforeEach(({ page }) => watchAudio(page));

test("the queue is reordered without a restart, and comes back after a reload", async ({
  account,
  openApp,
}) => {
  const songs = await uploadSongs(account, ["Amber", "Basalt", "Cinder"]);
  const page = await openApp();
  await queueSongs(page, songs);
  await button(page, "Play").click();
  await seekByKeys(page, 1);
  await expectHeard(page, songs[0], 30);
  await expect(page.getByText("Lossless")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Audio output").click();
  await expect(page.getByText(/system's sound settings/)).toBeVisible();

  await button(page, "Queue").click();
  await button(page, "Reorder v1 · Cinder").click();
  await button(page, "Move v1 · Cinder up").click();
  await expect.poll(() => queueOrder(page)).toBe("ACB");
  await expectAccessible(page);

  const grip = button(page, "Reorder v1 · Amber");
  await grip.hover();
  const { x, y } = (await grip.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 22, y + 22 + 60, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => queueOrder(page)).toBe("CAB");
  await button(page, "Remove v1 · Basalt").click();
  await expect.poll(() => queueOrder(page)).toBe("CA");
  await button(page, "Close").click();
  await button(page, "Shuffle: off").click();
  await button(page, "Repeat: off").click();
  await expectHeard(page, songs[0], 30);

  await button(page, "Pause").click();
  await seekByKeys(page, 2);
  await page.reload();
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", "60");
  expect(await heardOn(page)).toEqual([]);
  expect(
    await page.evaluate(
      () =>
        localStorage[
          Object.keys(localStorage).find((key) => key.endsWith("/queue"))!
        ],
    ),
  ).not.toContain("/media/");
  await button(page, "Play").click();
  await expectHeard(page, songs[0], 60);
  await button(page, "Previous").click();
  await expectHeard(page, songs[0], 0);
  for (const song of [songs[2], songs[0]]) {
    await button(page, "Next").click();
    await expectHeard(page, song);
  }
  await button(page, "Shuffle: on").click();
  await button(page, "Queue").click();
  await expect.poll(() => queueOrder(page)).toBe("CA");
});

test("a lost connection is waited out, a broken track is skipped and a deleted one leaves", async ({
  account,
  openApp,
  context,
}) => {
  const songs = await uploadSongs(account, ["Amber", "Basalt", "Cinder"]);
  const page = await openApp();
  await page.route("**/versions?ids=*", async (route) => {
    const { items } = await (await route.fetch()).json();
    for (const item of items) {
      // An address that answers, but not with audio.
      if (item.id === songs[1].id) item.audioUrl = "/health";
    }
    await route.fulfill({ json: { items } });
  });
  await queueSongs(page, songs);
  await seekByKeys(page, 2);

  await context.setOffline(true);
  await button(page, "Play").click();
  await expect(page.getByText("Buffering: no connection")).toBeVisible();
  await context.setOffline(false);
  await expectHeard(page, songs[0], 60);

  await button(page, "Next").click();
  await expect(
    page.getByText("v1 · Basalt could not be played, so it was skipped."),
  ).toBeVisible();
  await expectHeard(page, songs[2]);

  await account.delete(`/versions/${songs[2].id}`);
  await page.reload();
  await expect(page.getByText("Now playing · 1 of 2")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("Data saver streams the AAC copy, and a kept version plays with no network", async ({
  account,
  openApp,
  context,
}) => {
  const [song] = await uploadSongs(account, ["Amber"]);
  const saverUrl = async () =>
    (await account.get<Version>(`/versions/${song.id}`)).dataSaverUrl;
  await expect.poll(saverUrl, { timeout: 90_000 }).not.toBeNull();
  const page = await openApp("/settings");
  await page.getByRole("switch", { name: "Data saver" }).click();
  await queueSongs(page, [song]);
  await button(page, "Play").click();
  await expectHeard(page, song, 0, /\.m4a$/);
  await expect(page.getByText("Data saver · AAC 256 kbit/s")).toBeVisible();

  await button(page, "Open this version").click();
  await button(page, "Keep on this device").click();
  await expect(button(page, "Remove from this device")).toBeVisible();
  await page.goto("/app/settings");
  await expect(page.getByText("1 version · 1.8 MB")).toBeVisible();

  await context.setOffline(true);
  await openPlayer(page);
  await button(page, "Play").click();
  await expectHeard(page, song, 0, /^blob:/);
  await expect(page.getByText("Lossless · On this device")).toBeVisible();

  await context.setOffline(false);
  await button(page, "Close the player").click();
  await button(page, "Clear").click();
  await button(page, "Remove copies").click();
  await expect(page.getByText(/^Nothing yet/)).toBeVisible();
  await expectHeard(page, song, 0, /\.m4a$/);
});

test("a long queue draws only the rows in view, and scrolls under a dragged row", async ({
  account,
  openApp,
}) => {
  const songs = await uploadSongs(account, ["Amber"]);
  const page = await openApp();
  await queueSongs(page, songs);
  await lengthenQueue(page, 500);
  await button(page, "Queue").click();
  await expect(page.getByText("500 tracks")).toBeVisible();
  const playing = page
    .getByTestId("queue-row")
    .filter({ hasText: "Now playing" });
  await playing.getByRole("button", { name: /^Reorder/ }).hover();
  expect(await page.getByTestId("queue-row").count()).toBeLessThan(40);

  await page.mouse.down();
  await page.mouse.move(360, 835, { steps: 10 });
  const scrolled = () =>
    page
      .getByTestId("queue-frame")
      .evaluate((frame) =>
        Math.max(
          ...[...frame.querySelectorAll("div")].map((one) => one.scrollTop),
        ),
      );
  await expect.poll(scrolled).toBeGreaterThan(15 * 60);
  await page.mouse.up();
  await expect(
    page.getByText(/^Now playing · ([2-9]\d|\d{3}) of 500$/),
  ).toBeAttached();
});
