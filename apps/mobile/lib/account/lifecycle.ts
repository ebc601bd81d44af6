import { accountKey, useSession } from "@/stores/session";

type Hook = (key: string) => unknown;

const signOutHooks = new Set<Hook>();

/** Calls `listener` now, and whenever another account, or none, takes over. */
export function followAccount(listener: (key: string | null) => void): void {
  listener(accountKey());
  useSession.subscribe((session, previous) => {
    const key = accountKey(session);
    if (key !== accountKey(previous)) listener(key);
  });
}

/** Runs when the account goes, by choice or by expiry: stop work here. */
export function onAccountClosed(hook: Hook): void {
  let open: string | null = null;
  followAccount((key) => {
    if (open) hook(open);
    open = key;
  });
}

/** Runs after the user chose to leave this device: delete their files here. */
export function onSignOut(hook: Hook): void {
  signOutHooks.add(hook);
}

export async function runSignOutHooks(key: string): Promise<void> {
  await Promise.all([...signOutHooks].map(async (hook) => hook(key)));
}
