import { create } from "zustand";

import { createAccountStore } from "@/lib/account/accountStore";
import type { Track } from "@/lib/player/track";

export interface KeptVersion {
  track: Track;
  /** File names, not paths: iOS moves the app's folder at each update. */
  audioFile: string;
  artworkFile: string | null;
  sizeBytes: number;
}

export const useKeptVersions = createAccountStore(
  { name: "keptVersions", version: 1 },
  () => ({ kept: {} as Record<string, KeptVersion> }),
);

interface KeptFiles {
  /** Where this run of the app finds each kept version's files. */
  uris: Record<string, { audio: string; artwork: string | null }>;
  /** From 0 to 1, for each download under way. */
  progress: Record<string, number>;
}

export const useKeptFiles = create<KeptFiles>(() => ({
  uris: {},
  progress: {},
}));
