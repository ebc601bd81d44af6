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
import { silentWindow, slotsAhead, trackWindow } from "./queueWindow";
import type { Condition } from "./reading";

/** After this long, Previous restarts the track. ExoPlayer's rule is the same. */
export const RESTART_AFTER_SEC = 3;

const HEAD_START_MS = 30;

export interface TransportObserver {
  /** The current entry's condition, each time it is looked at. */
  onCondition(condition: Condition): void;
  /** iOS left an entry that was not heard: a skip, or a silent failure. */
  onAbandoned(entry: QueueEntry, positionSec: number): void;
}

const mirror = new PlaylistMirror(onStatus);
let observer: TransportObserver | null = null;
let last = sighting(0, false);
let condition: Condition = "stopped";

const state = usePlayerStore.getState;
const wantsToPlay = (): boolean => state().phase !== "paused";

export function observeTransport(next: TransportObserver): void {
  observer = next;
}

export function nativePlaylist(): AudioPlaylist | null {
  return mirror.playlist;
}

export function mayHidePause(): boolean {
  return mirror.mayHidePause;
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

/** Loads the queue's current entry afresh, as the listener asked. */
export function load(queue: Queue, positionSec: number, play: boolean): void {
  const upcoming =
    (play || mirror.playlist) && (trackWindow(queue) ?? silentWindow(queue));
  if (!upcoming) {
    return hold(queue, positionSec, play && queue.entries.length > 0);
  }
  mirror.load(upcoming);
  begin(queue, positionSec, play);
}

/** Goes to a place in the queue unasked, and so never undoes a pause. */
export function carryOn(queue: Queue, positionSec: number): void {
  if (wantsToPlay() && mayHidePause()) park(queue, positionSec);
  else load(queue, positionSec, wantsToPlay());
}

/**
 * Makes a phone wait on silence in place of the track. A playlist that plays
 * reports its pauses, gives Android a clock, and keeps iOS from suspending the app.
 */
export function park(queue: Queue, positionSec: number): void {
  const silent = silentWindow(queue);
  if (!silent) return hold(queue, positionSec, false);
  const isDead = condition === "failed";
  const play = isDead && mirror.diedSounding;
  if (isDead) mirror.load(silent);
  else mirror.moveOn(silent);
  begin(queue, positionSec, play);
}

function begin(queue: Queue, positionSec: number, play: boolean): void {
  usePlayerStore.setState({ queue });
  mirror.setRepeatOne(queue.repeat === "one");
  mirror.position.setVolume(queueVolume(state()));
  if (positionSec > 0) mirror.position.seekTo(positionSec);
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

/** A browser opens the track before on the thread that draws, so drawing waits. */
function onStatus(didFinish: boolean): void {
  const canWait =
    Platform.OS === "web" && !currentEntry(state().queue)?.matched;
  if (!canWait || !mirror.hasSteppedBack) return observe(didFinish);
  setTimeout(() => observe(), HEAD_START_MS);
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
  const wasUnloaded = condition === "opening" || condition === "buffering";
  const isStale = seen.slot.key !== currentEntry(to)?.key || !seen.slot.copy;
  if (isBack && (seen.atHead || isStale)) {
    return skipTo(to, fromSec, seen.wantsToPlay || wasStuck);
  }
  const startSec =
    ranOut && !isBack ? 0 : positionAfterSkip(state(), to, fromSec);
  usePlayerStore.setState({ queue: to });
  mirror.position.setVolume(queueVolume(state()));
  if (startSec > 0) mirror.position.seekTo(startSec);
  // These moves stop a playlist that was waiting for data.
  const isIos = Platform.OS === "ios";
  if (wasStuck && (isIos ? isBack : condition === "failed")) mirror.play();
  mirror.setAhead(slotsAhead(state().queue));
  if (isIos && wasUnloaded && !isBack && !ranOut) {
    observer?.onAbandoned(currentEntry(queue)!, fromSec);
  }
  if (isIos && seen.steps > 1) {
    for (const entry of neighbours(queue, 1, seen.steps - 1)) {
      observer?.onAbandoned(entry, startSec);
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
    return goesOn ? carryOn(queue, 0) : load(queue, 0, false);
  }
  usePlayerStore.setState({ queue });
  if (mirror.isLoaded) {
    mirror.setRepeatOne(queue.repeat === "one");
    mirror.position.setVolume(queueVolume(state()));
    mirror.setAhead(slotsAhead(state().queue));
  }
}

export function play(): void {
  observe();
  if (["stopped", "failed", "parked"].includes(condition)) {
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
  if (mirror.isLoaded) mirror.position.seekTo(positionSec);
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
