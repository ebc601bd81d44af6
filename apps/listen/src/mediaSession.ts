import type { SharedMix } from "@mixver/contract/sharing";

import type { Playback } from "./playback";

const SKIP_SEC = 10;

/** Puts the mix on the lock screen and the media keys until its link ends. */
export function claimMediaSession(
  mix: SharedMix,
  coverUrl: string,
  playback: Playback,
  ended: AbortSignal,
): void {
  if (!("mediaSession" in navigator)) return;
  const session = navigator.mediaSession;
  const skip = (seconds: number): void =>
    playback.seek(playback.position() + seconds);
  const handlers: [MediaSessionAction, MediaSessionActionHandler][] = [
    ["play", playback.play],
    ["pause", () => playback.audio.pause()],
    ["stop", () => playback.audio.pause()],
    ["seekto", ({ seekTime = 0 }) => playback.seek(seekTime)],
    ["seekforward", ({ seekOffset = SKIP_SEC }) => skip(seekOffset)],
    ["seekbackward", ({ seekOffset = SKIP_SEC }) => skip(-seekOffset)],
  ];

  session.metadata = new MediaMetadata({
    title: document.title,
    artist: mix.artistName,
    album: mix.label,
    artwork: [{ src: coverUrl, type: "image/jpeg" }],
  });
  for (const [action, handler] of handlers) {
    session.setActionHandler(action, handler);
  }
  ended.addEventListener("abort", () => {
    session.metadata = null;
    for (const [action] of handlers) session.setActionHandler(action, null);
  });
}
