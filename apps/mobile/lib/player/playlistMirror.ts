import { Platform } from "react-native";

import { paceArtwork } from "@/lib/device/paceArtwork";
import { readPlaylist } from "@/lib/device/readPlaylist";
import {
  closePlaylist,
  openPlaylist,
  type AudioMetadata,
  type AudioPlaylist,
} from "./nativeAudio";
import { PlaylistPosition } from "./playlistPosition";
import type { QueueWindow, Slot } from "./queueWindow";
import type { Condition } from "./reading";

const LOCK_SCREEN_OPTIONS = {
  showNextTrack: true,
  showPreviousTrack: true,
  // Left out, iOS takes a track that is still loading for a live stream, and
  // hides its length and scrubber.
  isLiveStream: false,
};

export interface MirrorState {
  slot: Slot;
  /** How many slots the playlist has moved by itself since the last look. */
  steps: number;
  /** Whether nothing is left before this slot for a Previous to reach. */
  atHead: boolean;
  positionSec: number;
  condition: Condition;
  wantsToPlay: boolean;
}

/**
 * A window of the queue, held in the native playlist, which advances and obeys
 * the system's controls without JavaScript. iOS restarts the track on any edit
 * at or before it, so only a load touches that part.
 */
export class PlaylistMirror {
  private native: AudioPlaylist | null = null;
  /** Dead playlists keep Android's service alive until the new one has it. */
  private retired: AudioPlaylist[] = [];
  private slots: Slot[] = [];
  private index = 0;
  private wantsToPlay = false;
  private failed = false;
  private editing = false;
  private shown: string | null = null;
  private isPauseHidden = false;
  private wasSounding = false;
  readonly position = new PlaylistPosition(() => this.native);

  constructor(private readonly onStatus: (didFinish: boolean) => void) {}

  get playlist(): AudioPlaylist | null {
    return this.native;
  }

  get isLoaded(): boolean {
    return this.slots.length > 0;
  }

  /** Since the last look, and with room left for another Previous. */
  get hasSteppedBack(): boolean {
    return this.index > 1 && this.native?.currentIndex === this.index - 1;
  }

  /** While a phone waits for data, it obeys a pause but does not report it. */
  get mayHidePause(): boolean {
    return Platform.OS !== "web" && (this.isPauseHidden || !this.isLoaded);
  }

  /** Whether a track sounded right up to the error, with no wait to hide a pause. */
  get diedSounding(): boolean {
    return this.wasSounding && !this.isParked;
  }

  private get isParked(): boolean {
    return this.slots[this.index]?.copy === null;
  }

  /** Starts the window's current slot afresh, paused. */
  load({ behind, current, ahead }: QueueWindow): void {
    const slots = [...behind, current, ...ahead];
    const uris = slots.map(({ uri }) => uri);
    // Android prepares a playlist only when it is made.
    if (this.native && Platform.OS === "android" && this.isStopped()) {
      this.retired.push(this.native);
      this.native = null;
    }
    this.edit(() => {
      if (this.native) {
        this.native.clear();
        for (const uri of uris) this.native.add({ uri });
      } else {
        this.native = this.open(uris);
      }
      this.native.skipTo(behind.length);
    });
    this.slots = slots;
    this.index = behind.length;
    this.wantsToPlay = this.wasSounding = this.failed = false;
    this.position.restart();
  }

  /**
   * Moves on to the window's current slot without a pause or a play, so that the
   * playlist keeps its own wish. On iOS only `next` does that.
   */
  moveOn({ current, ahead }: QueueWindow): void {
    this.edit(() => {
      this.native?.add({ uri: current.uri });
      for (let at = this.index; at < this.slots.length; at++) {
        this.native?.next();
      }
    });
    this.index = this.slots.push(current) - 1;
    this.position.restart();
    this.setAhead(ahead);
  }

  /** Replaces what differs after the current slot, which plays on. */
  setAhead(ahead: Slot[]): void {
    const wanted = [...this.slots.slice(0, this.index + 1), ...ahead];
    const firstChange = this.slots.findIndex(
      ({ uri }, at) => uri !== wanted[at]?.uri,
    );
    const kept = firstChange < 0 ? this.slots.length : firstChange;
    this.edit(() => {
      for (let at = this.slots.length - 1; at >= kept; at--) {
        this.native?.remove(at);
      }
      for (const { uri } of wanted.slice(kept)) this.native?.add({ uri });
    });
    this.slots = wanted;
  }

  /**
   * Asks the playlist itself. An event's own indices are no use: they may date
   * from before the last edit.
   */
  look(): MirrorState | null {
    if (!this.native || !this.isLoaded) return null;
    const reading = readPlaylist(this.native);
    const { index, condition, playing } = reading;
    const steps = index - this.index;
    this.index = index;
    this.wantsToPlay = playing ?? this.wantsToPlay;
    this.isPauseHidden = playing === null;
    if (condition === "ready") {
      this.failed = false;
      this.retired.splice(0).forEach(closePlaylist);
    }
    if (steps !== 0) this.position.restart();
    const isParked = this.isParked && condition !== "stopped";
    return {
      slot: this.slots[index]!,
      steps,
      atHead: index === 0,
      positionSec: this.position.follow(reading, this.isParked),
      condition: this.failed ? "failed" : isParked ? "parked" : condition,
      wantsToPlay: this.wantsToPlay && (this.failed || condition !== "stopped"),
    };
  }

  play(): void {
    this.wantsToPlay = true;
    this.edit(() => this.native?.play());
  }

  pause(): void {
    this.wantsToPlay = false;
    this.edit(() => this.native?.pause());
  }

  /** Moves on, if that entry is the one that the playlist has preloaded. */
  advanceTo(key: number): boolean {
    if (this.slots[this.index + 1]?.key !== key) return false;
    this.edit(() => this.native?.next());
    return true;
  }

  /** "Repeat all" needs no native loop: the window already goes round. */
  setRepeatOne(isOn: boolean): void {
    this.edit(() => {
      if (this.native) this.native.loop = isOn ? "single" : "none";
    });
  }

  /** Takes the lock screen once for each native playlist, then only updates. */
  show(metadata: AudioMetadata): void {
    const text = JSON.stringify(metadata);
    if (!this.native || text === this.shown) return;
    paceArtwork(metadata, (paced) => {
      if (this.shown === null) {
        this.native?.setActiveForLockScreen(true, paced, LOCK_SCREEN_OPTIONS);
      } else {
        this.native?.updateLockScreenMetadata(paced);
      }
      this.shown = text;
    });
  }

  /** Empties the playlist but keeps the lock screen. */
  suspend(): void {
    this.slots = [];
    this.edit(() => this.native?.clear());
  }

  close(): void {
    if (this.native) this.retired.push(this.native);
    this.native = null;
    this.position.restart();
    this.slots = [];
    this.retired.splice(0).forEach(closePlaylist);
  }

  private open(uris: string[]): AudioPlaylist {
    const playlist = openPlaylist(uris);
    this.shown = null;
    playlist.addListener("playlistStatusUpdate", (status) => {
      if (playlist !== this.native || this.editing) return;
      if (status.isBuffering) this.wasSounding = false;
      else if (status.isLoaded) this.wasSounding = status.playing;
      // Only Android reports an error, in a field that the types leave out.
      if ("error" in status && this.isStopped()) this.failed = true;
      // Android also calls a playlist finished when a load empties it.
      this.onStatus(status.didJustFinish && status.trackCount > 0);
    });
    return playlist;
  }

  private isStopped(): boolean {
    return !!this.native && readPlaylist(this.native).condition === "stopped";
  }

  /** The web playlist reports each call at once, while the edit is half done. */
  private edit(change: () => void): void {
    this.editing = true;
    try {
      change();
    } finally {
      this.editing = false;
    }
  }
}
