import { useEffect, useEffectEvent } from "react";

import type { Version } from "@mixver/contract/versions";

import { Comparison, comparisonVolumes } from "@/lib/player/comparison";
import { versionTrack } from "@/lib/player/track";
import {
  useComparisonPositionStore,
  useComparisonStore,
  type ComparisonState,
  type Section,
  type Side,
} from "@/stores/comparisonStore";

let active: Comparison | null = null;

const controls = {
  toggle: (): void => active?.toggle(),
  switchTo: (side: Side): void => active?.switchTo(side),
  seekTo: (sec: number): void => active?.seekTo(sec),
  setMatchLoudness: (isOn: boolean): void => active?.setMatchLoudness(isOn),
  setLoop: (section: Section | null): void => active?.setLoop(section),
};

export type ComparisonControls = ComparisonState &
  typeof controls & {
    /** How far "Match loudness" turns each side down. */
    gainsDb: Record<Side, number>;
  };

function begin(a: Version, b: Version): (() => void) | undefined {
  const tracks = { a: versionTrack(a), b: versionTrack(b) };
  if (!tracks.a || !tracks.b) return undefined;
  const comparison = new Comparison({ a: tracks.a, b: tracks.b });
  active = comparison;
  return () => {
    comparison.close();
    if (active === comparison) active = null;
  };
}

/** Holds two ready versions loaded for as long as the caller is mounted. */
export function useComparison(a: Version, b: Version): ComparisonControls {
  const open = useEffectEvent(() => begin(a, b));
  useEffect(() => open(), [a.id, b.id]);
  const volumes = comparisonVolumes(
    a.reference?.integratedLufs ?? null,
    b.reference?.integratedLufs ?? null,
  );
  return {
    ...useComparisonStore(),
    ...controls,
    gainsDb: { a: 20 * Math.log10(volumes.a), b: 20 * Math.log10(volumes.b) },
  };
}

export function useComparisonPlayhead(): number {
  return useComparisonPositionStore(({ positionSec }) => positionSec);
}

export function readComparisonPlayhead(): number {
  return active?.positionSec ?? 0;
}
