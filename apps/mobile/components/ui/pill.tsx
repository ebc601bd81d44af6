import type { ReactElement } from "react";
import { View } from "react-native";

import type { Stage } from "@mixver/contract/versions";

import { mergeClasses } from "@/lib/mergeClasses";
import { Text } from "./text";

const SURFACES = {
  plain: "border-border bg-muted",
  muted: "border-border bg-muted",
  primary: "border-primary/30 bg-primary/10",
  secondary: "border-secondary/30 bg-secondary/10",
  accent: "border-accent/30 bg-accent/10",
  danger: "border-danger/30 bg-danger/10",
} as const;

const STAGE_TONES = {
  Mix: "primary",
  Master: "secondary",
  Released: "plain",
} as const satisfies Record<Stage, keyof typeof SURFACES>;

export function Pill({
  label,
  tone = "muted",
}: {
  label: string;
  tone?: keyof typeof SURFACES;
}): ReactElement {
  return (
    <View
      className={mergeClasses(
        "max-w-full rounded-full border px-2 py-0.5",
        SURFACES[tone],
      )}
    >
      <Text variant="figure" tone={tone} numberOfLines={1} className="text-xs">
        {label}
      </Text>
    </View>
  );
}

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  return <Pill label={stage} tone={STAGE_TONES[stage]} />;
}
