export const TRACK_SEC = 60;

function initialState() {
  return {
    isOnline: true,
    /** Parts of addresses that the server refuses. */
    refused: [],
    /** Parts of addresses that are served but cannot be decoded. */
    undecodable: [],
    /** AVQueuePlayer mostly drops an item that fails, but may also sit on it. */
    passesOverFailures: true,
    /** How long ExoPlayer tries a file before it dies. */
    triesForSec: 0,
    /** As on Android 15 and later, while the app has no screen open. */
    focusNeedsService: false,
    serviceRuns: false,
    durations: {},
    /** Every address that came out of the speaker. */
    heard: new Set(),
    audioMode: null,
    lockScreen: null,
    activations: 0,
    playlists: [],
    players: [],
    /** Events that JavaScript has not been given yet. */
    events: [],
  };
}

/** What the fakes of expo-audio share: the network, the lock screen, the bridge. */
export const phone = {
  reset() {
    Object.assign(phone, initialState());
  },

  get playlist() {
    return phone.playlists.at(-1);
  },

  canReach: (uri) => phone.isOnline || uri.startsWith("file:"),

  canLoad: (uri) =>
    phone.canReach(uri) &&
    ![...phone.refused, ...phone.undecodable].some((part) =>
      uri.includes(part),
    ),

  durationOf(uri) {
    const silentBytes = /silence\/(\d+)/.exec(uri)?.[1];
    if (silentBytes) return silentBytes / 16_000;
    const known = Object.entries(phone.durations);
    return known.find(([part]) => uri.includes(part))?.[1] ?? TRACK_SEC;
  },

  /** Lets the native side run, with JavaScript asleep. */
  run(seconds) {
    for (const playable of [...phone.playlists, ...phone.players]) {
      if (playable.isReleased) continue;
      playable.run(seconds);
      if (playable.playing && !playable.uri.includes("/silence/")) {
        phone.heard.add(playable.uri);
      }
    }
    phone.serviceRuns = phone.lockScreen !== null;
  },

  deliverEvents() {
    while (phone.events.length > 0) phone.events.shift()();
  },
};

phone.reset();

/** Events cross the bridge later, with what was true when they were sent. */
export class SharedObject {
  listeners = [];
  isReleased = false;
  volume = 1;

  addListener(name, listener) {
    this.listeners.push({ name, listener });
  }

  emit(event, payload) {
    phone.events.push(() => {
      for (const { name, listener } of this.listeners) {
        if (name === event && !this.isReleased) listener(payload);
      }
    });
  }

  setActiveForLockScreen(_active, metadata, options) {
    phone.activations++;
    phone.lockScreen = { owner: this, metadata, options };
  }

  updateLockScreenMetadata(metadata) {
    if (phone.lockScreen?.owner === this) phone.lockScreen.metadata = metadata;
  }

  clearLockScreenControls() {
    if (phone.lockScreen?.owner === this) phone.lockScreen = null;
  }

  release() {
    this.isReleased = true;
  }
}

export class Playlist extends SharedObject {
  index = 0;
  time = 0;
  loop = "none";
  /** How often a track was started from its beginning. */
  starts = 0;

  constructor(sources) {
    super();
    this.sources = [...sources];
    phone.playlists.push(this);
  }

  get uri() {
    return this.sources[this.index]?.uri;
  }

  get isLast() {
    return this.index >= this.sources.length - 1;
  }

  report(changes = {}) {
    this.emit("playlistStatusUpdate", { ...this.currentStatus, ...changes });
  }

  begin(index) {
    const previousIndex = this.index;
    Object.assign(this, { index, time: 0, starts: this.starts + 1 });
    if (index !== previousIndex) {
      this.emit("trackChanged", { previousIndex, currentIndex: index });
    }
  }

  destroy() {
    this.clearLockScreenControls();
  }
}
