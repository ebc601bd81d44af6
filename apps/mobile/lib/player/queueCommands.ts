import { usePlayerStore } from "@/stores/playerStore";
import {
  currentEntry,
  jumpTo,
  moveEntry,
  removeEntries,
  shuffle,
  unshuffle,
  type RepeatMode,
} from "./queue";
import {
  editQueue,
  load,
  observe,
  readPosition,
  RESTART_AFTER_SEC,
  seek,
  skipTo,
  stepBack,
} from "./transport";

export { skipForward } from "./transport";

const NEXT_REPEAT: Record<RepeatMode, RepeatMode> = {
  off: "all",
  all: "one",
  one: "off",
};

const state = usePlayerStore.getState;

/** Restarts a track that is under way, except when versions are compared. */
export function skipBack(): void {
  observe();
  const { queue } = state();
  const to = stepBack(1);
  const isUnderWay =
    !currentEntry(queue)?.matched && readPosition() > RESTART_AFTER_SEC;
  if (isUnderWay || to.index === queue.index) seek(0);
  else skipTo(to);
}

export function playEntry(key: number): void {
  observe();
  const to = jumpTo(state().queue, key);
  if (to.index === state().queue.index) load(to, 0, true);
  else skipTo(to, readPosition(), true);
}

export function toggleShuffle(): void {
  editQueue((queue) => (queue.unshuffled ? unshuffle(queue) : shuffle(queue)));
}

export function cycleRepeat(): void {
  editQueue((queue) => ({ ...queue, repeat: NEXT_REPEAT[queue.repeat] }));
}

export function moveInQueue(key: number, toIndex: number): void {
  editQueue((queue) => moveEntry(queue, key, toIndex));
}

export function removeFromQueue(key: number): void {
  editQueue((queue) => removeEntries(queue, (entry) => entry.key === key));
}

export function clearQueue(): void {
  editQueue((queue) => removeEntries(queue, () => true));
}
