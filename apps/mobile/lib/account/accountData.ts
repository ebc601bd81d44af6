import { AppState } from "react-native";
import { addNetworkStateListener } from "expo-network";
import { focusManager } from "@tanstack/react-query";

import { checkConnection } from "@/lib/api/connection";
import { openSavedCache } from "@/lib/api/savedCache";
import { openOutbox } from "@/lib/outbox/accountOutbox";
import { accountStoresLoaded } from "./accountStore";
import { followAccount } from "./lifecycle";

let loaded: Promise<void> = Promise.resolve();
let closeAccount: (() => void) | undefined;

function openAccount(account: string): () => void {
  const cache = openSavedCache(account);
  let outbox: ReturnType<typeof openOutbox> | undefined;
  let open = true;
  // The cache comes first, since the waiting edits are shown over it.
  loaded = cache.loaded.then(async () => {
    if (!open) return;
    outbox = openOutbox(account);
    await Promise.all([outbox.loaded, accountStoresLoaded()]);
  });
  const watchers = [
    addNetworkStateListener(() => void checkConnection()),
    AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") void checkConnection();
    }),
  ];
  return () => {
    open = false;
    for (const watcher of watchers) watcher?.remove();
    outbox?.close();
    void cache.close();
  };
}

followAccount((account) => {
  closeAccount?.();
  closeAccount = account ? openAccount(account) : undefined;
  void checkConnection();
});

/** Resolves once the signed-in account's cache, outbox and stores are read. */
export function accountDataLoaded(): Promise<void> {
  return loaded;
}
