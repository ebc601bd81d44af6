import { artistOf, artworkOf } from "@/lib/player/nowPlaying";
import { numberedTitle } from "@/lib/player/track";
import { currentTrack, usePlayerStore } from "@/stores/playerStore";

export const PLAYER_LINK = "mixver://player";

export interface WidgetContent {
  state: "idle" | "playing" | "paused";
  title: string;
  artist: string;
  /** The state in words; empty while idle. */
  status: string;
  artworkUri?: string;
}

export const IDLE_CONTENT: WidgetContent = {
  state: "idle",
  title: "Nothing playing",
  artist: "Tap to choose a mix",
  status: "",
};

export const PAUSED = { state: "paused", status: "Paused" } as const;
const PLAYING = { state: "playing", status: "Playing" } as const;

export function widgetContent(): WidgetContent {
  const track = currentTrack();
  const artworkUri = artworkOf(track);
  if (!track) return { ...IDLE_CONTENT, artworkUri };
  const isPaused = usePlayerStore.getState().phase === "paused";
  return {
    ...(isPaused ? PAUSED : PLAYING),
    title: numberedTitle(track),
    artist: artistOf(track),
    artworkUri,
  };
}
