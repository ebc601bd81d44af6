import { useSyncExternalStore } from "react";
import { onlineManager } from "@tanstack/react-query";
import axios from "axios";

import { useSession } from "@/stores/session";

const PROBE_TIMEOUT_MS = 8000;
const PROBE_INTERVAL_MS = 3000;

let latestProbe = 0;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/**
 * Online means that the server answers, whatever the device says: a server on
 * this computer works without Wi-Fi, and Wi-Fi does not mean that it is up.
 */
export async function checkConnection(): Promise<void> {
  clearTimeout(nextProbe);
  const probe = ++latestProbe;
  const { serverUrl, account } = useSession.getState();
  const online =
    !account ||
    (await axios.get(`${serverUrl}/health`, { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    ));
  if (probe !== latestProbe) return;
  onlineManager.setOnline(online);
  if (!online) nextProbe = setTimeout(checkConnection, PROBE_INTERVAL_MS);
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function watchOnline(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(watchOnline, isOnline);
}

// Replaces TanStack Query's own listener, which believes the browser.
onlineManager.setEventListener(() => undefined);
