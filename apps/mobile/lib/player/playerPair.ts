import { Platform } from "react-native";

import type { Side } from "@/stores/comparisonStore";
import {
  closePlayer,
  openPlayer,
  type AudioMetadata,
  type AudioPlayer,
} from "./nativeAudio";

const SIDES = ["a", "b"] as const;
const DRIFT_LIMIT_SEC = 0.025;
const JUMP_SEC = 0.75;
const SETTLE_MS = 400;
/** −140 dB. Chromium moves a muted element to another clock, and the pair drifts. */
const INAUDIBLE = 1e-7;

const otherSide = (side: Side): Side => (side === "a" ? "b" : "a");

interface PairedFile {
  uri: string;
  durationSec: number;
}

/**
 * Two files that run side by side with one of them muted, so that a switch
 * waits for neither a seek nor the network. The longer one keeps the time and
 * holds the lock screen.
 */
export class PlayerPair {
  private readonly players: Record<Side, AudioPlayer>;
  private readonly lead: Side;
  private heard: Side = "a";
  private settledAtMs = 0;
  /** How far a player falls behind while it seeks, as learnt so far. */
  private seekLagSec = 0;
  private wasCorrected = false;

  constructor(
    private readonly files: Record<Side, PairedFile>,
    onStatus: (failed: boolean) => void,
  ) {
    this.players = { a: openPlayer(files.a.uri), b: openPlayer(files.b.uri) };
    this.lead = files.b.durationSec > files.a.durationSec ? "b" : "a";
    for (const side of SIDES) {
      this.players[side].addListener("playbackStatusUpdate", ({ error }) =>
        onStatus(Boolean(error)),
      );
    }
  }

  get positionSec(): number {
    return this.players[this.lead].currentTime || 0;
  }

  /** Null while waiting for data, which iOS cannot tell from a pause. */
  get isRunning(): boolean | null {
    const { playing, isBuffering } = this.players[this.lead];
    return playing || (isBuffering ? null : false);
  }

  get isBuffering(): boolean {
    const { isLoaded, isBuffering } = this.players[this.heard];
    return !isLoaded || isBuffering;
  }

  hear(heard: Side, volumes: Record<Side, number>): void {
    this.heard = heard;
    const silent = this.players[otherSide(heard)];
    silent.volume = INAUDIBLE;
    // Safari on iOS ignores a page's volume.
    silent.muted = Platform.OS !== "web" || silent.volume === 1;
    this.players[heard].volume = volumes[heard];
    this.players[heard].muted = false;
  }

  /** A file that has ended by that moment stays still. */
  play(atSec: number): void {
    for (const side of SIDES) {
      if (atSec < this.files[side].durationSec) this.players[side].play();
    }
    this.settle();
  }

  pause(): void {
    for (const side of SIDES) this.players[side].pause();
  }

  seekTo(positionSec: number): void {
    for (const side of SIDES) this.place(side, positionSec);
    this.settle();
  }

  /** Brings the muted player back in step, or both after an outside seek. */
  correctDrift(): void {
    if (Date.now() < this.settledAtMs) return;
    const follower = otherSide(this.lead);
    const muted = otherSide(this.heard);
    const { positionSec } = this;
    const aheadSec =
      this.players[muted].currentTime - this.players[this.heard].currentTime;
    const isBeyondFollower = positionSec >= this.files[follower].durationSec;
    if (isBeyondFollower || this.players[muted].isBuffering) return;
    if (Math.abs(aheadSec) > JUMP_SEC) {
      this.place(follower, positionSec);
      return this.play(positionSec);
    }
    if (this.wasCorrected) this.seekLagSec -= aheadSec;
    this.wasCorrected = false;
    if (Math.abs(aheadSec) <= DRIFT_LIMIT_SEC) return;
    this.place(muted, this.players[this.heard].currentTime + this.seekLagSec);
    this.settle();
    this.wasCorrected = true;
  }

  takeLockScreen(metadata: AudioMetadata): void {
    this.players[this.lead].setActiveForLockScreen(true, metadata, {
      isLiveStream: false,
    });
  }

  updateLockScreen(metadata: AudioMetadata): void {
    this.players[this.lead].updateLockScreenMetadata(metadata);
  }

  close(): void {
    for (const side of SIDES) closePlayer(this.players[side]);
  }

  private place(side: Side, positionSec: number): void {
    const toSec = Math.min(positionSec, this.files[side].durationSec);
    // With no tolerance given, iOS lands wherever is convenient.
    void this.players[side].seekTo(Math.max(0, toSec), 0, 0);
  }

  private settle(): void {
    this.settledAtMs = Date.now() + SETTLE_MS;
    this.wasCorrected = false;
  }
}
