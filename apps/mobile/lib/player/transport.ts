import { Platform } from "react-native";

import { holdControls } from "@/lib/device/holdControls";
import { startNextEarly } from "@/lib/device/startNextEarly";
import { currentTrack, usePlayerStore } from "@/stores/playerStore";
import { usePositionStore } from "@/stores/positionStore";
import { positionAfterSkip, queueVolume } from "./matchedVersions";
import type { AudioPlaylist } from "./nativeAudio";
import { lockScreenMetadata } from "./nowPlaying";
import { estimatePosition, isAtEnd, sighting } from "./playhead";
import { PlaylistMirror, type MirrorState } from "./playlistMirror";
import {
  currentEntry,
  jumpTo,
  neighbours,
  type Queue,
  type QueueEntry,
} from "./queue";
import { queueWindow, type QueueWindow } from "./queueWindow";
import type { Condition } from "./reading";
import { sourceOf } from "./sources";

/** After this long, Previous restarts the track. ExoPlayer's rule is the same. */
export const RESTART_AFTER_SEC = 3;

export interface TransportObserver {
  /** The current entry's condition, each time it is looked at. */
  onCondition(condition: Condition): void;
  /** iOS left an entry that was not playing: a skip, or a silent failure. */
  onAbandoned(entry: QueueEntry, positionSec: number): void;
  /** iOS moved past an entry without being seen on it. */
  onPassedOver(entry: QueueEntry): void;
}

const mirror = new PlaylistMirror(observe);
let observer: TransportObserver | null = null;
let last = sighting(0, false);
let condition: Condition = "stopped";

const state = usePlayerStore.getState;
const wantsToPlay = (): boolean => state().phase !== "paused";
const readWindow = (queue = state().queue): QueueWindow | null =>
  queueWindow(queue, (trackId) => sourceOf(state().tracks[trackId]));

export function observeTransport(next: TransportObserver): void {
  observer = next;
}

export function nativePlaylist(): AudioPlaylist | null {
  return mirror.playlist;
}

export function readPosition(): number {
  const durationSec = currentTrack()?.durationSec ?? Infinity;
  return Math.min(estimatePosition(last), durationSec);
}

function publish(
  seen: Pick<MirrorState, "positionSec" | "condition" | "wantsToPlay">,
  copy = state().copy,
): void {
  const active = seen.condition === "ready" ? "playing" : "buffering";
  const phase = seen.wantsToPlay ? active : "paused";
  condition = seen.condition;
  last = sighting(seen.positionSec, phase === "playing");
  usePositionStore.setState({ positionSec: seen.positionSec });
  if (phase !== state().phase || copy !== state().copy) {
    usePlayerStore.setState({ phase, copy });
  }
  holdControls(
    mirror.playlist ? (seen.wantsToPlay ? "playing" : "paused") : "none",
  );
  startNextEarly(mirror.playlist);
  observer?.onCondition(condition);
}

export function updateLockScreen(): void {
  const track = currentTrack();
  if (track) mirror.show(lockScreenMetadata(track));
}

/** Goes to a place in the queue with nothing loaded, until Play or a retry. */
export function hold(queue: Queue, positionSec: number, play: boolean): void {
  if (queue.entries.length === 0) mirror.close();
  else mirror.suspend();
  usePlayerStore.setState({ queue });
  publish({ positionSec, condition: "failed", wantsToPlay: play }, null);
}

/** Loads the queue's current entry afresh. */
export function load(queue: Queue, positionSec: number, play: boolean): void {
  const upcoming = readWindow(queue);
  if (!upcoming || (!play && !mirror.playlist)) {
    return hold(queue, positionSec, play && queue.entries.length > 0);
  }
  mirror.load(upcoming);
  usePlayerStore.setState({ queue });
  mirror.setRepeatOne(queue.repeat === "one");
  mirror.setVolume(queueVolume(state()));
  if (positionSec > 0) mirror.seekTo(positionSec);
  // Android grants audio focus in the background only to the lock screen's owner.
  updateLockScreen();
  if (play) mirror.play();
  last = sighting(positionSec, false);
  observe();
}

/** Gives up the native playlist and the system's controls, but not the queue. */
export function unload(): void {
  observe();
  mirror.close();
  hold(state().queue, readPosition(), false);
}

/** Catches up with whatever the native playlist has done by itself. */
export function observe(didFinish = false): void {
  const seen = mirror.look();
  if (!seen) return;
  const expectedSec = estimatePosition(last);
  const ranOut = isAtEnd(expectedSec, currentTrack()?.durationSec);
  if (didFinish) return finish(jumpTo(state().queue, seen.slot.key));
  if (seen.steps !== 0) return followMove(seen, expectedSec, ranOut);
  if (!ranOut && isHeadsetPrevious(seen, expectedSec)) {
    return skipTo(stepBack(1), expectedSec);
  }
  publish(seen, seen.slot.copy);
}

/** Android's headset Previous restarts the track in place of moving. */
function isHeadsetPrevious(seen: MirrorState, expectedSec: number): boolean {
  return (
    Platform.OS === "android" &&
    currentEntry(state().queue)?.matched === true &&
    expectedSec > RESTART_AFTER_SEC - 0.5 &&
    seen.positionSec < 0.5
  );
}

export function stepBack(steps: number): Queue {
  const { queue } = state();
  const reached = neighbours(queue, -1, steps).at(-1);
  return reached ? jumpTo(queue, reached.key) : queue;
}

export function skipTo(
  to: Queue,
  fromSec = readPosition(),
  play = wantsToPlay(),
): void {
  load(to, positionAfterSkip(state(), to, fromSec), play);
}

function followMove(seen: MirrorState, fromSec: number, ranOut: boolean): void {
  const { queue } = state();
  const isBack = seen.steps < 0;
  // The slots behind may date from before a reordering, so the queue decides.
  const to = isBack ? stepBack(-seen.steps) : jumpTo(queue, seen.slot.key);
  const wasStuck = wantsToPlay() && condition !== "ready";
  if (isBack && (seen.atHead || seen.slot.key !== currentEntry(to)?.key)) {
    return skipTo(to, fromSec, seen.wantsToPlay || wasStuck);
  }
  const startSec =
    ranOut && !isBack ? 0 : positionAfterSkip(state(), to, fromSec);
  usePlayerStore.setState({ queue: to });
  mirror.setVolume(queueVolume(state()));
  if (startSec > 0) mirror.seekTo(startSec);
  // These moves stop a playlist that was waiting for data.
  const isIos = Platform.OS === "ios";
  if (wasStuck && (isIos ? isBack : condition === "failed")) mirror.play();
  mirror.setAhead(readWindow()?.ahead ?? []);
  if (isIos && wasStuck && !isBack && !ranOut) {
    observer?.onAbandoned(currentEntry(queue)!, fromSec);
  }
  if (isIos && seen.steps > 1) {
    for (const entry of neighbours(queue, 1, seen.steps - 1)) {
      observer?.onPassedOver(entry);
    }
  }
  condition = seen.condition;
  last = sighting(startSec, false);
  observe();
}

/** The window ran out: go on if the queue is longer, else rest at its start. */
function finish(queue: Queue): void {
  const [next] = neighbours(queue, 1, 1);
  load(next ? jumpTo(queue, next.key) : { ...queue, index: 0 }, 0, !!next);
}

/** Applies an edit. The current track plays on unless the edit took it away. */
export function editQueue(edit: (queue: Queue) => Queue): void {
  observe();
  const before = state().queue;
  const queue = edit(before);
  if (currentEntry(queue)?.key !== currentEntry(before)?.key) {
    const nextKeys = neighbours(before, 1, before.entries.length);
    const goesOn = nextKeys.some(({ key }) => key === currentEntry(queue)?.key);
    return load(queue, 0, wantsToPlay() && goesOn);
  }
  usePlayerStore.setState({ queue });
  if (mirror.isLoaded) {
    mirror.setRepeatOne(queue.repeat === "one");
    mirror.setVolume(queueVolume(state()));
    mirror.setAhead(readWindow()?.ahead ?? []);
  }
}

export function play(): void {
  observe();
  if (condition === "stopped" || condition === "failed") {
    return load(state().queue, readPosition(), true);
  }
  mirror.play();
  observe();
}

export function pause(): void {
  mirror.pause();
  if (mirror.isLoaded) observe();
  else publish({ positionSec: readPosition(), condition, wantsToPlay: false });
}

export function seek(positionSec: number): void {
  observe();
  if (mirror.isLoaded) mirror.seekTo(positionSec);
  publish({ positionSec, condition, wantsToPlay: wantsToPlay() });
}

export function skipForward(): void {
  observe();
  const { queue } = state();
  const [next] = neighbours(queue, 1, 1);
  if (!next) return;
  if (condition === "ready" && mirror.advanceTo(next.key)) observe();
  else skipTo(jumpTo(queue, next.key));
}
