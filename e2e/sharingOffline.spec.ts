import { shareNewMix } from "@mixver/testkit/sharing";

import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("offline, a comment and a revocation wait, and the app says that the link still works", async ({
  context,
  account,
  openApp,
}) => {
  const { version, listener } = await shareNewMix(account);
  const page = await openApp(`/version/${version.id}`);
  await expect(button(page, "Revoke link")).toBeVisible();
  await expect(page.getByText("No comments yet")).toBeVisible();

  await context.setOffline(true);
  await button(page, "Add comment").click();
  await page.getByLabel("Comment at 0:00").fill("Written on the train");
  await button(page, "Post").click();
  await expect(button(page, /Written on the train/)).toBeVisible();
  await button(page, "Revoke link").click();
  await button(page, "Revoke").click();
  await expect(page.getByText("It keeps working until")).toBeVisible();
  await expect(button(page, "Create link")).toBeDisabled();
  expect((await listener.open()).status).toBe(200);

  await context.setOffline(false);
  await expect(page.getByText("1 link revoked")).toBeVisible();
  expect((await listener.open()).status).toBe(410);
  expect(await account.get(`/versions/${version.id}/comments`)).toMatchObject({
    items: [{ text: "Written on the train" }],
  });
});
