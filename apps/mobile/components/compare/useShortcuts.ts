import { useEffect, useEffectEvent } from "react";
import { useIsFocused } from "expo-router";

import type { ComparisonControls } from "@/hooks/useComparison";
import { listenForShortcuts } from "@/lib/device/shortcuts";

export function useShortcuts({
  side,
  switchTo,
  toggle,
}: ComparisonControls): void {
  const isFocused = useIsFocused();
  const press = useEffectEvent((key: string): boolean => {
    if (key === "a" || key === "b") switchTo(key);
    else if (key === "x") switchTo(side === "a" ? "b" : "a");
    else if (key === " ") toggle();
    else return false;
    return true;
  });
  useEffect(
    () => (isFocused ? listenForShortcuts?.((key) => press(key)) : undefined),
    [isFocused],
  );
}
