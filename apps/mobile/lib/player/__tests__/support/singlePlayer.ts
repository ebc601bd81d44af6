import { Platform } from "react-native";

import { phone, SharedObject } from "./phone";

/** expo-audio's AudioPlayer, as far as the app uses it. */
export class SinglePlayer extends SharedObject {
  currentTime = 0;
  isLoaded = false;
  isBuffering = true;
  muted = false;
  rate = 0;

  constructor({ uri }, { keepAudioSessionActive }) {
    super();
    this.endsSession = Platform.OS === "ios" && !keepAudioSessionActive;
    this.uri = uri;
    phone.players.push(this);
  }

  get playing() {
    return this.rate > 0 && this.isLoaded;
  }

  report(error = null) {
    this.emit("playbackStatusUpdate", { error, isLoaded: this.isLoaded });
  }

  play() {
    this.rate = 1;
    this.report();
  }

  pause() {
    this.rate = 0;
    this.report();
    if (!this.endsSession) return;
    phone.events.push(() => {
      const playables = [...phone.playlists, ...phone.players];
      if (!playables.some(({ playing }) => playing)) phone.playlist.pause();
    });
  }

  async seekTo(seconds) {
    this.currentTime = seconds;
    this.report();
  }

  remove() {}

  run(seconds) {
    if (!phone.canLoad(this.uri)) return this.report("Source error");
    const durationSec = phone.durationOf(this.uri);
    if (this.playing) {
      this.currentTime = Math.min(this.currentTime + seconds, durationSec);
      if (this.currentTime === durationSec) this.rate = 0;
    }
    Object.assign(this, { isLoaded: true, isBuffering: false });
    this.report();
  }
}
