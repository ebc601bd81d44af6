import type { Page } from "@playwright/test";

import type { Version } from "@mixver/contract/versions";
import { synthesizeWav } from "@mixver/testkit/wav";

import { expectAccessible } from "./support/accessibility";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";

const MINUS_6_DBFS = 0.501187;
const sine = (hertz: number, timeSec: number) =>
  Math.sin(2 * Math.PI * hertz * timeSec);
const stereo = (signal: (timeSec: number) => number) =>
  synthesizeWav({ seconds: 5, sampleRate: 48_000, bitDepth: 24, signal });

async function expectQuietMixResult(page: Page) {
  const integrated = page.getByRole("group", { name: /^Integrated/ });
  const shown = await integrated.getAttribute("aria-label");
  expect(
    Math.abs(Number(/−([\d.]+) LUFS/.exec(shown!)![1]) - 20),
  ).toBeLessThanOrEqual(0.5);
  await expect(
    page.getByRole("group", { name: "Sample peak: −6.0 dBFS" }),
  ).toBeVisible();
  await expect(
    page.getByText(/input gain by (5\.[5-9]|6\.[0-5]) dB/),
  ).toBeVisible();
  await expect(page.getByText("ceiling to −1.0 dBTP")).toBeVisible();
  await expect(
    page.getByText("EQ → bus compression (2:1, 10–30 ms attack) → limiter"),
  ).toBeVisible();
  await expect(
    page.getByRole("img", { name: /^Short-term loudness/ }),
  ).toContainText("0:05");
}

test("acceptance check 7: a −20 LUFS sine with a −6 dBFS peak is told to gain 6 dB", async ({
  account,
  openApp,
  context,
}) => {
  const project = await account.createProject();
  const low = await account.upload(
    project.id,
    stereo(
      (t) => MINUS_6_DBFS * Math.min(1, t / 0.1, (5 - t) / 0.1) * sine(20, t),
    ),
  );
  const burst = await account.upload(
    project.id,
    stereo(
      (t) => (t >= 2.5 && t < 2.51 ? MINUS_6_DBFS : 0.0974) * sine(1000, t),
    ),
  );
  await account.patch(`/projects/${project.id}`, { currentVersionId: low.id });

  const page = await openApp(`/version/${low.id}`);
  await button(page, "Master Check").click();
  await expectQuietMixResult(page);
  await expectAccessible(page);

  // From the project it takes the latest version, not the current one.
  await openApp(`/project/${project.id}`);
  await button(page, "Master Check").click();
  await expect(
    page.getByText("v2 · Mix 2").filter({ visible: true }).first(),
  ).toBeVisible();
  await expectQuietMixResult(page);
  for (const { id } of [low, burst]) {
    await expect
      .poll(
        async () =>
          (await account.get<Version>(`/versions/${id}`)).loudness?.peakDbfs,
      )
      .toBeCloseTo(-6, 2);
  }

  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(`"queryKey":["masterCheck","${burst.id}"]`);
  await context.route(
    (url) => !url.pathname.startsWith("/app"),
    (route) => route.abort(),
  );
  await page.reload();
  await expectQuietMixResult(page);
  await expect(button(page, "Measure again")).toBeDisabled();
});

test("a check can be cancelled, a lost connection saves nothing, and 15 minutes is the most", async ({
  account,
  openApp,
  page,
}) => {
  const project = await account.createProject();
  const { id } = await account.upload(
    project.id,
    synthesizeWav({
      seconds: 901,
      sampleRate: 8000,
      channels: 1,
      signal: (t) => (t < 900 ? 0.3162 : 1) * sine(997, t),
    }),
  );
  let fault: "stall" | "drop" | null = "stall";
  await page.route("**/metering", (route) => {
    const start = Number(/\d+/.exec(route.request().headers().range!));
    if (!fault || start < 5_000_000) return route.continue();
    if (fault === "drop") return route.abort();
  });
  const result = page.getByRole("group", { name: /^Integrated/ });

  await openApp(`/version/${id}/check`);
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible();
  await expect(
    page.getByRole("progressbar", { name: "Measuring" }),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, "Cancel").click();

  fault = "drop";
  await button(page, "Measure loudness").click();
  await expect(page.getByText("The check did not finish")).toBeVisible();
  await expect(result).toHaveCount(0);
  expect((await account.get<Version>(`/versions/${id}`)).loudness).toBeNull();

  fault = null;
  await button(page, "Retry").click();
  await expect(result).toContainText("−13.0");
  await expect(page.getByText("Only the first 15 minutes")).toBeVisible();
  await expect(page.getByText("Within range")).toBeVisible();
});
