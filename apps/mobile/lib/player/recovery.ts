import { DEVICE_NOUN } from "@/lib/device/keptFiles";
import { currentTrack, usePlayerStore } from "@/stores/playerStore";
import { toast } from "@/stores/prompts";
import { diagnose, failsToOpen, type Diagnosis } from "./diagnosis";
import { currentEntry, jumpTo, neighbours, type QueueEntry } from "./queue";
import type { Condition } from "./reading";
import { sourceOf } from "./sources";
import { numberedTitle, type Track } from "./track";
import {
  hold,
  load,
  observe,
  pause,
  readPosition,
  type TransportObserver,
} from "./transport";
import { beginWait, mayHidePause, type Wait } from "./wait";

const CHECK_EVERY_MS = 3000;
/** After this long, music that started by itself would startle. */
export const WAIT_AT_MOST_MS = 3 * 60_000;
const SAME_PLACE_SEC = 2;

/** How many checks a track gets, with the server up, before a new load. */
const PATIENCE = { failed: 0, afterOutage: 1, opening: 5, buffering: 10 };

const state = usePlayerStore.getState;

function announceSkip(track: Track, reason: string): void {
  toast(`${numberedTitle(track)} ${reason}, so it was skipped.`, {
    tone: "error",
  });
}

/**
 * Tells a lost network, which is waited out, from a track that cannot load,
 * which is skipped. iOS reports neither, so the server itself is asked.
 */
export class Recovery implements TransportObserver {
  private condition: Condition = "stopped";
  private wait: Wait | null = null;
  private retried: { key: number; positionSec: number } | null = null;
  private skipsInARow = 0;
  private abandoned: { key: number; positionSec: number } | null = null;

  onCondition(condition: Condition): void {
    const hasJustFailed = condition === "failed" && this.condition !== "failed";
    this.condition = condition;
    const key = currentEntry(state().queue)?.key;
    if (key === undefined || state().phase !== "buffering") {
      // Android can look stopped for a moment before it reports its error.
      if (condition === "stopped") return this.endWait();
      if (state().phase === "paused") this.retried = null;
      this.skipsInARow = 0;
      this.abandoned = null;
      return this.endWait();
    }
    const isNew = this.wait?.key !== key;
    if (isNew) {
      this.endWait();
      this.wait = beginWait(key);
      this.checkLater(this.wait);
    }
    // At once, because Android runs no timers in the background.
    if (condition === "failed" && (isNew || hasJustFailed)) this.checkNow();
  }

  /** AVQueuePlayer passes silently over every item that fails to load. */
  onAbandoned(entry: QueueEntry, positionSec: number): void {
    const first = (this.abandoned ??= { key: entry.key, positionSec });
    const track = state().tracks[entry.trackId]!;
    void diagnose(track.id).then((answer) => {
      const back = jumpTo(state().queue, first.key);
      if (state().phase === "paused") return;
      if (answer === "unreachable" && this.abandoned === first) {
        this.abandoned = null;
        hold(back, first.positionSec, true);
      } else if (answer === "renewed" && entry.key === first.key) {
        load(back, first.positionSec, true);
      } else {
        void this.reportIfBroken(track, answer);
      }
    });
  }

  onPassedOver({ trackId }: QueueEntry): void {
    const track = state().tracks[trackId]!;
    void diagnose(trackId).then((answer) => this.reportIfBroken(track, answer));
  }

  /** The listener's own skips look the same, so the file itself is tried. */
  private async reportIfBroken(track: Track, answer: Diagnosis): Promise<void> {
    const isBroken =
      answer === "served" ? await failsToOpen(track.id) : answer === "refused";
    const { queue, phase } = state();
    if (!isBroken || phase === "paused") return;
    announceSkip(track, "could not be played");
    if (phase === "buffering" && ++this.skipsInARow >= queue.entries.length) {
      pause();
    }
  }

  onAppHidden(): void {
    if (this.wait) this.wait.wasUnwatched = true;
  }

  checkNow(): void {
    const { wait } = this;
    if (!wait || wait.isChecking) return;
    clearTimeout(wait.timer);
    wait.isChecking = true;
    void diagnose(currentTrack()!.id).then((answer) => {
      // The playlist may have recovered, or been paused, with no event.
      observe();
      wait.isChecking = false;
      if (this.wait !== wait) return;
      this.checkLater(wait);
      this.respond(wait, answer);
    });
  }

  private checkLater(wait: Wait): void {
    wait.timer = setTimeout(() => this.checkNow(), CHECK_EVERY_MS);
  }

  private endWait(): void {
    clearTimeout(this.wait?.timer);
    this.wait = null;
  }

  private respond(wait: Wait, answer: Diagnosis): void {
    if (Date.now() - wait.sinceMs > WAIT_AT_MOST_MS) {
      pause();
      toast("The connection was gone for a while, so playback is paused.");
    } else if (answer === "unreachable") {
      wait.sawOutage = true;
      wait.checks = 0;
      this.retried = null;
      if (readPosition() === 0) this.skipToKept();
    } else if (answer !== "served" || wait.checks++ >= this.patience(wait)) {
      if (mayHidePause(wait, this.condition)) return this.standBy();
      wait.checks = 0;
      wait.sawOutage = false;
      wait.loadedAtMs = Date.now();
      this.retryOrSkip(wait.key, answer);
    }
  }

  /** Loads the same place, ready for Play from the app or the lock screen. */
  private standBy(): void {
    load(state().queue, readPosition(), false);
    toast("The connection is back. Press Play to go on.");
  }

  private patience(wait: Wait): number {
    if (this.condition === "failed") return PATIENCE.failed;
    // The native player knows whether it was paused, so it gets time to resume.
    if (mayHidePause(wait, this.condition)) return PATIENCE.buffering;
    if (wait.sawOutage) return PATIENCE.afterOutage;
    return this.condition === "opening" ? PATIENCE.opening : PATIENCE.buffering;
  }

  private retryOrSkip(key: number, answer: Diagnosis): void {
    const positionSec = readPosition();
    const failedHereBefore =
      this.retried?.key === key &&
      Math.abs(this.retried.positionSec - positionSec) < SAME_PLACE_SEC;
    const isMerelySlow = answer === "served" && this.condition === "buffering";
    if (failedHereBefore && !isMerelySlow && answer !== "renewed")
      return this.skip();
    this.retried = { key, positionSec };
    load(state().queue, positionSec, true);
  }

  private skip(): void {
    const { queue } = state();
    const [next] = neighbours(queue, 1, 1);
    announceSkip(currentTrack()!, "could not be played");
    if (next && ++this.skipsInARow < queue.entries.length) {
      load(jumpTo(queue, next.key), 0, true);
    } else {
      hold(queue, 0, false);
    }
  }

  /** Offline, a track that has not begun gives way to one that is kept. */
  private skipToKept(): void {
    const { queue } = state();
    const kept = neighbours(queue, 1, queue.entries.length).find(
      (entry) => sourceOf(state().tracks[entry.trackId])?.copy === "kept",
    );
    if (!kept) return;
    announceSkip(currentTrack()!, `is not on this ${DEVICE_NOUN}`);
    load(jumpTo(queue, kept.key), 0, true);
  }
}
