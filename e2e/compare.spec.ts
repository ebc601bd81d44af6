import { heardOn, longClip, watchAudio } from "@mixver/testkit/listening";

import { expectAccessible } from "./support/accessibility";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("Compare switches at the same position, matched, clamped and looped", async ({
  account,
  openApp,
  page,
}) => {
  const { id } = await account.createProject();
  const upload = (seconds: number, amplitude: number) =>
    account.upload(id, longClip({ seconds, amplitude }));
  const short = await upload(20, 0.2);
  const quiet = await upload(110, 0.2);
  const loud = await upload(120, 0.4);
  await watchAudio(page);
  await openApp(`/project/${id}`);
  await button(page, "Compare").click();

  const side = (name: string) => page.getByRole("radio", { name });
  const slider = (number: number) =>
    page.getByRole("slider", { name: `Position in v${number}` });
  // The three files differ in size, which tells whose address is playing.
  const heardFiles = async () =>
    Promise.all(
      (await heardOn(page)).map(async ({ src, volume }) => {
        const { headers } = await fetch(src, { method: "HEAD" });
        return { sizeBytes: Number(headers.get("content-length")), volume };
      }),
    );
  const heardOnly = ({ sizeBytes }: typeof loud, volume: number) =>
    expect
      .poll(heardFiles)
      .toEqual([{ sizeBytes, volume: expect.closeTo(volume, 2) }]);
  const heardWithin = (fromSec: number, toSec: number) =>
    expect
      .poll(async () =>
        (await heardOn(page)).some(
          ({ positionSec }) => positionSec >= fromSec && positionSec < toSec,
        ),
      )
      .toBe(true);

  await expect(side("A · v2")).toBeChecked();
  await expect(page.getByText("Played at −6.0 dB")).toBeVisible();
  await expectAccessible(page);
  await slider(2).press("PageUp");
  await button(page, "Play").click();
  await heardOnly(quiet, 1);

  await side("B · v3").click();
  await heardOnly(loud, 0.5);
  await heardWithin(30, 110);
  await page.keyboard.press("x");
  await heardOnly(quiet, 1);
  await page.keyboard.press("b");
  await page.getByRole("switch", { name: "Match loudness" }).click();
  await heardOnly(loud, 1);
  await button(page, "Pause").click();

  await test.step("a section loops", async () => {
    await slider(3).press("Home");
    await slider(3).press("PageUp");
    await page.getByRole("switch", { name: "Loop a section" }).click();
    await expect(page.getByText("0:30 to 0:40")).toBeVisible();
    await slider(3).press("ArrowRight");
    await button(page, "Twice as long").click();
    await expect(page.getByText("0:30 to 0:50")).toBeVisible();
    await button(page, "End here").click();
    await expect(page.getByText("0:30 to 0:35")).toBeVisible();
    await slider(3).press("ArrowRight");
    await slider(3).press("Space");
    await heardWithin(30, 35);
  });

  await test.step("another version joins in place; a shorter one clamps", async () => {
    await button(page, "Change A: v2 Mix 2").click();
    await expect(page.getByRole("dialog")).toContainText("Mix 1");
    await expectAccessible(page);
    await page.getByRole("dialog").getByText("Mix 1").click();
    await expect(page).toHaveURL(new RegExp(`a=${short.id}`));
    await expect(page.getByRole("dialog")).toBeHidden();
    await heardOnly(loud, 1);
    await heardWithin(30, 35);
    await expect(page.getByText("0:30 to 0:35")).toBeVisible();
    await button(page, "Pause").click();
    await page.getByRole("switch", { name: "Loop a section" }).click();
    await slider(3).press("Home");
    await slider(3).press("PageUp");
    await side("A · v1").click();
    await expect(slider(1)).toHaveAttribute("aria-valuetext", "0:20 of 0:20");
    await side("B · v3").click();
    await expect(slider(3)).toHaveAttribute("aria-valuetext", "0:30 of 2:00");
  });

  await button(page, "Play").click();
  await expect.poll(() => heardOn(page)).toHaveLength(1);
  await button(page, "Back").click();
  await expect.poll(() => heardOn(page)).toEqual([]);
});
