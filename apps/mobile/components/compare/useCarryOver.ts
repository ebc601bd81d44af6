import { useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";

import {
  readComparisonPlayhead,
  type ComparisonControls,
} from "@/hooks/useComparison";
import {
  useComparisonStore,
  type ComparisonState,
} from "@/stores/comparisonStore";

/** Keeps the place, loop and settings when another version takes a side. */
export function useCarryOver(
  comparison: ComparisonControls,
  pairKey: string,
): void {
  const last = useRef<(ComparisonState & { positionSec: number }) | null>(null);
  // Layout effects are cleaned up first, while the old pair is still loaded.
  useLayoutEffect(
    () => () => {
      last.current = {
        ...useComparisonStore.getState(),
        positionSec: readComparisonPlayhead(),
      };
    },
    [pairKey],
  );
  const restore = useEffectEvent(() => {
    if (!last.current) return;
    const { side, matchLoudness, loop, positionSec, isPlaying } = last.current;
    comparison.switchTo(side);
    comparison.setMatchLoudness(matchLoudness);
    comparison.setLoop(loop);
    comparison.seekTo(positionSec);
    if (isPlaying) comparison.toggle();
  });
  useEffect(() => restore(), [pairKey]);
}
