import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClasses } from "@/lib/mergeClasses";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        "gap-3 rounded-card border border-border bg-card p-4",
        className,
      )}
      {...props}
    />
  );
}
