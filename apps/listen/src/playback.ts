import { clampTime } from "@mixver/audio/time";
import type { SharedMix } from "@mixver/contract/sharing";

import { byId } from "./dom";

export interface Playback {
  readonly audio: HTMLAudioElement;
  readonly durationSec: number;
  position(): number;
  isPlaying(): boolean;
  play(): void;
  toggle(): void;
  seek(timeSec: number): void;
  /** Swaps the stream, and goes on from the same moment. */
  switchTo(url: string): void;
  /** Calls `show` now, and whenever the position or the state changes. */
  watch(show: () => void): void;
}

const CHANGES = [
  "timeupdate",
  "play",
  "playing",
  "pause",
  "waiting",
  "canplay",
  "emptied",
  "error",
];

export function createPlayback(
  { audioUrl, durationSec }: SharedMix,
  ended: AbortSignal,
): Playback {
  const audio = byId<HTMLAudioElement>("audio");
  const watchers: (() => void)[] = [];
  // Until a stream has loaded, the element cannot be trusted with a position.
  let startAt: number | null = 0;

  const position = (): number => startAt ?? audio.currentTime;
  const isPlaying = (): boolean => !audio.paused && !audio.error;
  const publish = (): void => watchers.forEach((show) => show());

  function load(url: string): void {
    startAt = position();
    audio.src = url;
  }

  function play(): void {
    if (audio.error) load(audio.src);
    // A failure to load also fires "error", which the transport shows.
    audio.play().catch((reason: unknown) => console.warn(reason));
  }

  audio.addEventListener("loadedmetadata", () => {
    if (startAt) audio.currentTime = startAt;
    startAt = null;
  });
  audio.addEventListener("error", () => {
    startAt = position();
    audio.pause();
  });
  for (const change of CHANGES) {
    audio.addEventListener(change, publish, { signal: ended });
  }
  ended.addEventListener("abort", () => {
    audio.removeAttribute("src");
    audio.load();
  });
  load(audioUrl);

  return {
    audio,
    durationSec,
    position,
    isPlaying,
    play,
    toggle: () => (isPlaying() ? audio.pause() : play()),
    seek(timeSec) {
      const target = clampTime(timeSec, durationSec);
      if (startAt === null) audio.currentTime = target;
      else startAt = target;
      publish();
    },
    switchTo(url) {
      const wasPlaying = isPlaying();
      load(url);
      if (wasPlaying) play();
    },
    watch(show) {
      watchers.push(show);
      show();
    },
  };
}
