import { useState } from "react";
import {
  PointerType,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from "react-native-gesture-handler";

import { positionToTime } from "@mixver/audio/waveform";

const DRAG_SLOP = 6;

/** A tap seeks at once; a sideways drag previews its time and seeks on release. */
export function useScrub(
  durationSec: number,
  width: number,
  onSeek: (timeSec: number) => void,
): { gesture: ComposedGesture; draggedSec: number | null } {
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const timeAt = (x: number): number => positionToTime(x, durationSec, width);

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetY: [-2 * DRAG_SLOP, 2 * DRAG_SLOP],
    onUpdate: ({ x }) => setDraggedSec(timeAt(x)),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) onSeek(timeAt(x));
      setDraggedSec(null);
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 2 * DRAG_SLOP,
    // On the web, Space and Enter arrive as taps on the middle of the view.
    onActivate: ({ x, pointerType }) => {
      if (pointerType !== PointerType.KEY) onSeek(timeAt(x));
    },
  });

  return { gesture: useCompetingGestures(drag, tap), draggedSec };
}
