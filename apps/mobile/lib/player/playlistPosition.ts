import { Platform } from "react-native";

import { HeldPlace } from "./heldPlace";
import type { AudioPlaylist } from "./nativeAudio";
import type { Reading } from "./reading";

/**
 * The position in the native playlist's current slot. It also owns the volume,
 * since a track stays silent until a seek that had to wait is done.
 */
export class PlaylistPosition {
  private seek: { toSec: number; sent: boolean } | null = null;
  private place = new HeldPlace(0);
  private volume = 1;

  constructor(private readonly native: () => AudioPlaylist | null) {}

  /** For when the playlist has come to another slot. */
  restart(): void {
    this.place = new HeldPlace(0);
    this.endSeek();
  }

  seekTo(toSec: number): void {
    this.seek = { toSec, sent: false };
    this.place = new HeldPlace(toSec);
    // AVPlayer can seek only in a loaded item.
    if (Platform.OS === "ios" && !this.native()?.isLoaded) this.applyVolume(0);
    else this.sendSeek();
  }

  setVolume(volume: number): void {
    this.volume = volume;
    if (this.seek?.sent !== false) this.applyVolume(volume);
  }

  /** The listener's position in the track, given the playlist's own. */
  follow(reading: Reading, isParked: boolean): number {
    const { seek, place } = this;
    if (seek) {
      if (reading.condition !== "opening") this.sendSeek();
      return seek.toSec;
    }
    if (!isParked) return reading.positionSec;
    place.follow(reading);
    if (place.needsWindingBack) this.seekTo(place.sec);
    return place.sec;
  }

  private sendSeek(): void {
    const { seek } = this;
    const native = this.native();
    if (!seek || seek.sent || !native) return;
    seek.sent = true;
    void native.seekTo(seek.toSec).finally(() => {
      if (this.seek === seek) this.endSeek();
    });
  }

  private endSeek(): void {
    this.seek = null;
    this.applyVolume(this.volume);
  }

  private applyVolume(volume: number): void {
    const native = this.native();
    if (native) native.volume = volume;
  }
}
