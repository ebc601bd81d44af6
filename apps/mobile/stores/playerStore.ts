import { create } from "zustand";

import { currentEntry, EMPTY_QUEUE, type Queue } from "@/lib/player/queue";
import type { Track } from "@/lib/player/track";

export type Phase = "paused" | "buffering" | "playing";

/** Which copy of a track is heard. */
export type Copy = "stream" | "dataSaver" | "kept";

export interface PlayerState {
  queue: Queue;
  tracks: Record<string, Track>;
  /** The account's artist name, for tracks that carry none. */
  ownArtistName: string;
  phase: Phase;
  /** Null until the current track has been loaded. */
  copy: Copy | null;
}

export const IDLE_PLAYER: PlayerState = {
  queue: EMPTY_QUEUE,
  tracks: {},
  ownArtistName: "",
  phase: "paused",
  copy: null,
};

export const usePlayerStore = create<PlayerState>(() => IDLE_PLAYER);

export function currentTrack(
  { queue, tracks }: PlayerState = usePlayerStore.getState(),
): Track | undefined {
  const entry = currentEntry(queue);
  return entry && tracks[entry.trackId];
}

export function rememberTracks(known: Track[]): void {
  usePlayerStore.setState(({ tracks }) => ({
    tracks: {
      ...tracks,
      ...Object.fromEntries(known.map((track) => [track.id, track])),
    },
  }));
}
