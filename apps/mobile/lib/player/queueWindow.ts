import { Platform } from "react-native";

import type { Copy } from "@/stores/playerStore";
import { currentEntry, neighbours, type Queue, type QueueEntry } from "./queue";

/**
 * Slots on each side of the current one. iOS rebuilds every later item on each
 * Previous, so it is bounded; on the web JavaScript never lags behind a skip.
 */
export const WINDOW_REACH = Platform.OS === "web" ? 3 : 20;

/** The web playlist discards and refetches its preloaded track on every edit. */
const AHEAD_AT_MOST = Platform.OS === "web" ? 1 : WINDOW_REACH;

export interface Source {
  uri: string;
  copy: Copy;
}

export interface Slot extends Source {
  key: number;
}

export interface QueueWindow {
  behind: Slot[];
  current: Slot;
  ahead: Slot[];
}

/**
 * The stretch of the queue for the native playlist, without the entries that
 * have no source. Null if the current entry is one of those.
 */
export function queueWindow(
  queue: Queue,
  sourceOf: (trackId: string) => Source | null,
): QueueWindow | null {
  const slotsOf = (entry: QueueEntry | undefined): Slot[] => {
    const source = entry && sourceOf(entry.trackId);
    return source ? [{ ...source, key: entry.key }] : [];
  };
  const [current] = slotsOf(currentEntry(queue));
  if (!current) return null;
  const behind = neighbours(queue, -1, WINDOW_REACH).flatMap(slotsOf);
  return {
    // With no slot behind, the system's Previous would go unnoticed, and a
    // later reordering could not add one without restarting the track.
    behind: behind.length > 0 ? behind.reverse() : [current],
    current,
    ahead: neighbours(queue, 1, WINDOW_REACH)
      .flatMap(slotsOf)
      .slice(0, AHEAD_AT_MOST),
  };
}
