import { matchedVolume } from "@mixver/audio/levels";

import { currentTrack, type PlayerState } from "@/stores/playerStore";
import { carriedPosition } from "./playhead";
import { currentEntry, type Queue } from "./queue";

/** In "Play all versions", turns each mix down to the quietest of them. */
export function queueVolume(state: PlayerState): number {
  if (!currentEntry(state.queue)?.matched) return 1;
  const readings = state.queue.entries.flatMap(({ matched, trackId }) =>
    matched ? (state.tracks[trackId]?.lufs ?? []) : [],
  );
  const lufs = currentTrack(state)?.lufs ?? null;
  return lufs === null ? 1 : matchedVolume(lufs, Math.min(...readings));
}

/** Where a skip lands: the same moment in another mix, else the beginning. */
export function positionAfterSkip(
  state: PlayerState,
  to: Queue,
  positionSec: number,
): number {
  if (!currentEntry(state.queue)?.matched || !currentEntry(to)?.matched) {
    return 0;
  }
  const track = currentTrack({ ...state, queue: to });
  return carriedPosition(positionSec, track?.durationSec);
}
