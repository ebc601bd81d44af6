import { test as base, expect, type Page } from "@playwright/test";

import { signIn } from "@mixver/testkit/appPage";
import { signUp, type Account } from "@mixver/testkit/client";
import {
  removeScratchFolders,
  startServerProcess,
  type ServerProcess,
} from "@mixver/testkit/serverProcess";

interface Fixtures {
  /** A new account's API client. */
  account: Account;
  /** Opens a path of the app, such as `/project/ID`, signed in as `account`. */
  openApp: (path?: string) => Promise<Page>;
  quietPage: void;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.stop();
      removeScratchFolders();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  account: async ({ server }, provide) => provide(await signUp(server.url)),
  openApp: async ({ page, account }, provide) => {
    let signedIn: Promise<void> | undefined;
    await provide(async (path) => {
      await (signedIn ??= signIn(page, account));
      if (path) await page.goto(`/app${path}`);
      return page;
    });
  },
  // Every test also shows that nothing throws and no outside host is called.
  quietPage: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      context.on("weberror", (fault) =>
        faults.push(String(fault.error().stack)),
      );
      context.on("request", (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (
          protocol.startsWith("http") &&
          !["127.0.0.1", "localhost"].includes(hostname)
        ) {
          faults.push(`Outside request: ${request.url()}`);
        }
      });
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
