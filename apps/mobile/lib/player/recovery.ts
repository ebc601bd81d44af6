import { ApiError } from "@/lib/api/apiError";
import { api } from "@/lib/api/client";
import { DEVICE_NOUN } from "@/lib/device/keptFiles";
import { currentTrack, usePlayerStore } from "@/stores/playerStore";
import { toast } from "@/stores/prompts";
import { refreshTracks } from "./knownTracks";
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

export const CHECK_EVERY_MS = 3000;
/** After this long, music that started by itself would startle. */
export const WAIT_AT_MOST_MS = 3 * 60_000;
const PROBE_TIMEOUT_MS = 8000;
const SAME_PLACE_SEC = 2;

/** How many checks a track gets, with the server up, before a new load. */
const PATIENCE = { failed: 0, afterOutage: 1, opening: 5, buffering: 10 };

type Answer = "served" | "refused" | "unreachable";

const state = usePlayerStore.getState;

function answerTo(error: unknown): Answer {
  if (!(error instanceof ApiError)) throw error;
  return error.status === null || error.status > 500
    ? "unreachable"
    : "refused";
}

async function probe(track: Track | undefined): Promise<Answer> {
  const source = sourceOf(track);
  if (!source) return "refused";
  if (source.copy === "kept") return "served";
  return api
    .head(source.uri, { timeout: PROBE_TIMEOUT_MS })
    .then(() => "served", answerTo);
}

function announceSkip(track: Track, reason: string): void {
  toast(`${numberedTitle(track)} ${reason}, so it was skipped.`, {
    tone: "error",
  });
}

/** One stretch of waiting for one entry. */
interface Wait {
  key: number;
  sinceMs: number;
  checks: number;
  sawOutage: boolean;
  isChecking: boolean;
  timer?: ReturnType<typeof setTimeout>;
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
      if (state().phase === "paused") this.retried = null;
      this.skipsInARow = 0;
      this.abandoned = null;
      return this.endWait();
    }
    const isNew = this.wait?.key !== key;
    if (isNew) {
      this.endWait();
      const sinceMs = Date.now();
      this.wait = {
        key,
        sinceMs,
        checks: 0,
        sawOutage: false,
        isChecking: false,
      };
      this.checkLater(this.wait);
    }
    // At once, because Android runs no timers in the background.
    if (condition === "failed" && (isNew || hasJustFailed)) this.checkNow();
  }

  /** AVQueuePlayer passes silently over every item that fails to load. */
  onAbandoned(key: number, positionSec: number): void {
    const first = (this.abandoned ??= { key, positionSec });
    const track = this.trackOf(
      state().queue.entries.find((e) => e.key === key),
    );
    void probe(track).then((answer) => {
      if (answer === "unreachable" && this.abandoned === first) {
        this.abandoned = null;
        hold(jumpTo(state().queue, first.key), first.positionSec, true);
      } else if (answer === "refused" && track) {
        announceSkip(track, "could not be played");
        if (++this.skipsInARow >= state().queue.entries.length) pause();
      }
    });
  }

  checkNow(): void {
    const { wait } = this;
    if (!wait || wait.isChecking) return;
    clearTimeout(wait.timer);
    wait.isChecking = true;
    void this.diagnose().then((answer) => {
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

  private trackOf(entry: QueueEntry | undefined): Track | undefined {
    return entry && state().tracks[entry.trackId];
  }

  private async diagnose(): Promise<Answer> {
    const track = currentTrack();
    const answer = await probe(track);
    if (answer !== "refused" || !track) return answer;
    // Its address may have expired, or it may have been deleted.
    return refreshTracks([track.id]).then(() => answer, answerTo);
  }

  private respond(wait: Wait, answer: Answer): void {
    if (Date.now() - wait.sinceMs > WAIT_AT_MOST_MS) {
      pause();
      toast("The connection was gone for a while, so playback is paused.");
    } else if (answer === "unreachable") {
      wait.sawOutage = true;
      wait.checks = 0;
      this.retried = null;
      if (readPosition() === 0) this.skipToKept();
    } else if (answer === "refused" || wait.checks++ >= this.patience(wait)) {
      wait.checks = 0;
      wait.sawOutage = false;
      this.retryOrSkip(wait.key, answer);
    }
  }

  private patience({ sawOutage }: Wait): number {
    if (this.condition === "failed") return PATIENCE.failed;
    if (sawOutage) return PATIENCE.afterOutage;
    return this.condition === "opening" ? PATIENCE.opening : PATIENCE.buffering;
  }

  private retryOrSkip(key: number, answer: Answer): void {
    const positionSec = readPosition();
    const failedHereBefore =
      this.retried?.key === key &&
      Math.abs(this.retried.positionSec - positionSec) < SAME_PLACE_SEC;
    const isMerelySlow = answer === "served" && this.condition === "buffering";
    if (failedHereBefore && !isMerelySlow) return this.skip();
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
      (entry) => sourceOf(this.trackOf(entry))?.copy === "kept",
    );
    if (!kept) return;
    announceSkip(currentTrack()!, `is not on this ${DEVICE_NOUN}`);
    load(jumpTo(queue, kept.key), 0, true);
  }
}
