import { test as base, expect, type Page } from "@playwright/test";

import { signIn } from "@mixver/testkit/appPage";
import { signUp, type Account } from "@mixver/testkit/client";
import {
  removeScratchFolders,
  startServerProcess,
  type ServerProcess,
} from "@mixver/testkit/serverProcess";

interface Fixtures {
  settings: Record<string, string>;
  server: ServerProcess;
  /** A new account's API client. */
  account: Account;
  /** Opens a path of the app, such as `/project/ID`, signed in as `account`. */
  openApp: (path?: string) => Promise<Page>;
  quietPage: void;
}

export const test = base.extend<Fixtures>({
  settings: {},
  // One for each test, so that none waits behind another's background jobs.
  server: async ({ settings }, provide) => {
    const server = await startServerProcess({ env: settings });
    await provide(server);
    await server.stop();
    removeScratchFolders();
  },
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
