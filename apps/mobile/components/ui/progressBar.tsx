import type { ReactElement } from "react";
import { View } from "react-native";
import * as Progress from "@rn-primitives/progress";

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <Progress.Root
      aria-label={label}
      value={percent}
      className="h-1.5 w-full overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full bg-primary"
        style={{ width: `${percent}%` }}
      />
    </Progress.Root>
  );
}
