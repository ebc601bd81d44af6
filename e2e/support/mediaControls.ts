import { chromiumOptions } from "@mixver/testkit/chromium";
import { startMediaBus, type MediaBus } from "@mixver/testkit/mediaBus";

import { test as base } from "./fixtures";

/** The usual fixtures, with the browser on a private D-Bus session. */
export const test = base.extend<object, { system: MediaBus }>({
  system: [
    async ({ browserName: _browserName }, provide) => {
      const bus = await startMediaBus();
      await provide(bus);
      bus.close();
    },
    { scope: "worker" },
  ],
  browser: [
    async ({ playwright, system }, provide) => {
      const browser = await playwright.chromium.launch({
        ...chromiumOptions(),
        env: system.env,
      });
      await provide(browser);
      await browser.close();
    },
    { scope: "worker" },
  ],
});

export { expect } from "./fixtures";
