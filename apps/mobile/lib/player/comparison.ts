import { matchedVolume } from "@mixver/audio/levels";
import { clampTime } from "@mixver/audio/time";

import {
  NEW_COMPARISON,
  useComparisonPositionStore,
  useComparisonStore,
  type Section,
  type Side,
} from "@/stores/comparisonStore";
import { usePlayerStore } from "@/stores/playerStore";
import type { AudioMetadata } from "./nativeAudio";
import { lockScreenMetadata } from "./nowPlaying";
import { PlayerPair } from "./playerPair";
import { sourceOf } from "./sources";
import type { Track } from "./track";
import { unload } from "./transport";

const END_MARGIN_SEC = 0.05;
const LONGEST_TICK_SEC = 0.4;

const state = useComparisonStore.getState;

export function comparisonVolumes(
  a: number | null,
  b: number | null,
): Record<Side, number> {
  return { a: matchedVolume(a, b), b: matchedVolume(b, a) };
}

/** Compare's rules. While it plays, the queue rests without its playlist. */
export class Comparison {
  private pair: PlayerPair;
  private hasLockScreen = false;
  private wasRunning = false;
  /** The heard file ended first; a switch to the longer one goes on. */
  private isClamped = false;
  private loopTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly stopWatchingQueue: () => void;

  constructor(private readonly tracks: Record<Side, Track>) {
    useComparisonStore.setState(NEW_COMPARISON);
    unload();
    this.pair = this.open();
    this.applySide();
    this.stopWatchingQueue = usePlayerStore.subscribe(({ phase }) => {
      if (phase === "paused") return;
      this.hasLockScreen = false;
      this.pause();
    });
  }

  get positionSec(): number {
    return Math.min(this.pair.positionSec, this.heardDurationSec);
  }

  toggle(): void {
    if (state().isPlaying) return this.pause();
    const fromSec = this.isOver(this.pair.positionSec)
      ? this.loopStartSec
      : this.pair.positionSec;
    if (state().failed) {
      this.pair.close();
      this.pair = this.open();
      this.applySide();
    }
    this.pair.seekTo(fromSec);
    this.play(fromSec);
  }

  switchTo(side: Side): void {
    useComparisonStore.setState({ side });
    this.applySide();
    if (this.hasLockScreen) this.pair.updateLockScreen(this.metadata);
    const { positionSec } = this.pair;
    if (this.isClamped && !this.isOver(positionSec)) this.play(positionSec);
    else this.keepInBounds();
  }

  seekTo(sec: number): void {
    const positionSec = clampTime(sec, this.heardDurationSec);
    clearTimeout(this.loopTimer);
    this.pair.seekTo(positionSec);
    if (state().isPlaying) this.pair.play(positionSec);
    useComparisonPositionStore.setState({ positionSec });
  }

  setMatchLoudness(matchLoudness: boolean): void {
    useComparisonStore.setState({ matchLoudness });
    this.applySide();
  }

  setLoop(loop: Section | null): void {
    useComparisonStore.setState({ loop });
    clearTimeout(this.loopTimer);
    const { positionSec } = this.pair;
    if (loop && (positionSec < loop.startSec || positionSec >= loop.endSec)) {
      this.seekTo(loop.startSec);
    }
  }

  close(): void {
    clearTimeout(this.loopTimer);
    this.stopWatchingQueue();
    this.pair.close();
    useComparisonStore.setState(NEW_COMPARISON);
    useComparisonPositionStore.setState({ positionSec: 0 });
  }

  private get heardDurationSec(): number {
    return this.tracks[state().side].durationSec ?? 0;
  }

  private get loopStartSec(): number {
    const startSec = state().loop?.startSec ?? 0;
    return this.isOver(startSec) ? 0 : startSec;
  }

  private get metadata(): AudioMetadata {
    return lockScreenMetadata(this.tracks[state().side]);
  }

  private isOver(positionSec: number): boolean {
    return positionSec >= this.heardDurationSec - END_MARGIN_SEC;
  }

  private open(): PlayerPair {
    const fileOf = (track: Track) => ({
      uri: sourceOf(track)!.uri,
      durationSec: track.durationSec ?? 0,
    });
    const { a, b } = this.tracks;
    const pair = new PlayerPair({ a: fileOf(a), b: fileOf(b) }, (failed) => {
      if (failed) this.fail();
      else this.observe();
    });
    this.hasLockScreen = false;
    useComparisonStore.setState({ failed: false });
    return pair;
  }

  private applySide(): void {
    const { side, matchLoudness } = state();
    const { a, b } = this.tracks;
    this.pair.hear(
      side,
      matchLoudness ? comparisonVolumes(a.lufs, b.lufs) : { a: 1, b: 1 },
    );
  }

  private play(atSec: number): void {
    unload();
    if (!this.hasLockScreen) this.pair.takeLockScreen(this.metadata);
    this.hasLockScreen = true;
    this.isClamped = false;
    this.pair.play(atSec);
    useComparisonStore.setState({
      isPlaying: true,
      isBuffering: this.pair.isBuffering,
    });
  }

  private pause(): void {
    clearTimeout(this.loopTimer);
    this.isClamped = this.wasRunning = false;
    this.pair.pause();
    useComparisonStore.setState({ isPlaying: false, isBuffering: false });
  }

  private fail(): void {
    this.pause();
    useComparisonStore.setState({ failed: true });
  }

  private observe(): void {
    const wasRunning = this.wasRunning;
    const isRunning = this.pair.isRunning ?? wasRunning;
    this.wasRunning = isRunning;
    if (isRunning && !state().isPlaying) this.play(this.pair.positionSec);
    if (this.keepInBounds() || !state().isPlaying) return;
    // The system paused the lead: the lock screen, a call or headphones.
    if (wasRunning && !isRunning) return this.pause();
    useComparisonStore.setState({ isBuffering: this.pair.isBuffering });
    if (isRunning) this.pair.correctDrift();
  }

  /** Loops, or stops at the heard file's end. Says whether it had to. */
  private keepInBounds(): boolean {
    useComparisonPositionStore.setState({ positionSec: this.positionSec });
    const { loop, isPlaying } = state();
    if (!isPlaying) return false;
    const endSec = Math.min(loop?.endSec ?? Infinity, this.heardDurationSec);
    const leftSec = endSec - END_MARGIN_SEC - this.pair.positionSec;
    clearTimeout(this.loopTimer);
    if (leftSec > 0) {
      // Ticks come too seldom to turn on the beat, and the web sends none at a file's end.
      if (leftSec < LONGEST_TICK_SEC) {
        this.loopTimer = setTimeout(() => this.keepInBounds(), leftSec * 1000);
      }
      return false;
    }
    if (loop && !this.isOver(loop.startSec)) {
      this.seekTo(loop.startSec);
    } else {
      this.pause();
      this.isClamped = true;
    }
    return true;
  }
}
