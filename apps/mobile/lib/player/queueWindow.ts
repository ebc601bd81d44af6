import { Platform } from "react-native";

import { silenceFile } from "@/lib/device/silenceFile";
import { usePlayerStore, type Copy } from "@/stores/playerStore";
import { currentEntry, neighbours, type Queue, type QueueEntry } from "./queue";
import { sourceOf } from "./sources";

/**
 * Slots on each side of the current one. iOS rebuilds every later item on each
 * Previous, so it is bounded; on the web JavaScript never lags behind a skip.
 */
export const WINDOW_REACH = Platform.OS === "web" ? 3 : 20;

/** The web playlist discards and refetches its preloaded track on every edit. */
const AHEAD_AT_MOST = Platform.OS === "web" ? 1 : WINDOW_REACH;

const UNKNOWN_LENGTH_SEC = 3600;

export interface Slot {
  key: number;
  uri: string;
  /** Null for the silence that stands in for a track. */
  copy: Copy | null;
}

/** A stretch of the queue, without the entries that have no source. */
export interface QueueWindow {
  behind: Slot[];
  current: Slot;
  ahead: Slot[];
}

const trackOf = ({ trackId }: QueueEntry) =>
  usePlayerStore.getState().tracks[trackId];

function slotsOf(entry: QueueEntry | undefined): Slot[] {
  const source = entry && sourceOf(trackOf(entry));
  return source ? [{ ...source, key: entry.key }] : [];
}

export function slotsAhead(queue: Queue): Slot[] {
  return neighbours(queue, 1, WINDOW_REACH)
    .flatMap(slotsOf)
    .slice(0, AHEAD_AT_MOST);
}

function windowAround(current: Slot, queue: Queue): QueueWindow {
  const behind = neighbours(queue, -1, WINDOW_REACH).flatMap(slotsOf);
  return {
    // With no slot behind, the system's Previous would go unnoticed, and a
    // later reordering could not add one without restarting the track.
    behind: behind.length > 0 ? behind.reverse() : [current],
    current,
    ahead: slotsAhead(queue),
  };
}

/** Null if the current entry has no source. */
export function trackWindow(queue: Queue): QueueWindow | null {
  const [current] = slotsOf(currentEntry(queue));
  return current ? windowAround(current, queue) : null;
}

/** The same, with silence of the current track's length in its place. */
export function silentWindow(queue: Queue): QueueWindow | null {
  const entry = currentEntry(queue);
  const uri =
    entry && silenceFile(trackOf(entry)?.durationSec ?? UNKNOWN_LENGTH_SEC);
  return uri ? windowAround({ key: entry.key, uri, copy: null }, queue) : null;
}
