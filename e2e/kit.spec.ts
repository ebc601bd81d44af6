import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { plainPng } from "./support/pictures";

test("a sheet rests at the foot when a field is focused as it slides in", async ({
  openApp,
}) => {
  const page = await openApp("/releases");
  await button(page, "New release").last().click();
  await page.getByLabel("Title").fill("Night Drive EP");
  await button(page, "Create").hover();

  const scrolled = await page
    .getByRole("dialog")
    .evaluate(
      (dialog) =>
        [...dialog.querySelectorAll("*")].filter((part) => part.scrollTop > 0)
          .length,
    );
  expect(scrolled).toBe(0);
});

test("artwork that cannot load gives way to the placeholder", async ({
  account,
  openApp,
  page,
}) => {
  const project = await account.createProject();
  const red = await plainPng("red");
  await account.call("PUT", `/projects/${project.id}/artwork`, red);
  await openApp(`/project/${project.id}`);
  const picture = page.locator("img[src*='/media/']").filter({ visible: true });
  await expect(picture).toHaveCount(1);

  await page.route("**/media/**", (route) => route.abort());
  await page.reload();
  await expect(
    page.getByText("Night Drive").filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(page.locator("img[src*='/media/']")).toHaveCount(0);
});
