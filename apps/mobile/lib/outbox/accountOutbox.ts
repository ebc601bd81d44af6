import { api } from "@/lib/api/client";
import { isOnline, watchOnline } from "@/lib/api/connection";
import { exclusively, watchOtherTabs } from "@/lib/device/otherTabs";
import { useOutbox } from "@/stores/outbox";
import { createEntryStore, outboxPrefix } from "./entryStore";
import { Outbox } from "./outbox";
import { reflectEntries } from "./pendingEdits";

let current: Outbox | null = null;

export function accountOutbox(): Outbox {
  if (!current) throw new Error("Sign in to make changes.");
  return current;
}

/**
 * Sends the waiting edits now, and throws if some remain. For a direct call,
 * such as an upload, that names a record which may still be in the outbox.
 */
export async function flushEdits(): Promise<void> {
  const earlier = new Set(useOutbox.getState().waiting.map(({ id }) => id));
  if (earlier.size === 0) return;
  await accountOutbox().sendWaiting();
  if (useOutbox.getState().waiting.some(({ id }) => earlier.has(id))) {
    throw new Error("Earlier changes have not reached the server yet.");
  }
}

/** Starts sending the account's edits. Closing leaves them saved. */
export function openOutbox(account: string): {
  loaded: Promise<void>;
  close: () => void;
} {
  const prefix = outboxPrefix(account);
  const outbox = new Outbox({
    store: createEntryStore(account),
    send: ({ id, request: { method, url, body } }) =>
      api.request({
        method,
        url,
        data: body ?? (method === "DELETE" ? undefined : {}),
        headers: { "Idempotency-Key": id },
      }),
    isOnline,
    exclusively: (work) => exclusively(prefix, work),
    onChange: reflectEntries,
    onDelay: (delayed) => useOutbox.setState({ delayed }),
  });
  const watchers = [
    watchOnline((online) => online && void outbox.sendWaiting()),
    watchOtherTabs((key) => {
      if (key.startsWith(prefix)) void outbox.load();
    }),
  ];
  current = outbox;

  return {
    loaded: outbox.load(),
    close() {
      for (const stop of watchers) stop();
      outbox.close();
      current = null;
      useOutbox.setState(useOutbox.getInitialState());
    },
  };
}
