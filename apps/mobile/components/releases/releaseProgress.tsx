import type { ReactElement } from "react";
import { View } from "react-native";

import {
  MILESTONES,
  openMilestones,
  type Release,
} from "@mixver/contract/releases";

import { ProgressBar } from "@/components/ui/progressBar";
import { Text } from "@/components/ui/text";

export function ReleaseProgress({
  release,
}: {
  release: Release;
}): ReactElement {
  const total = MILESTONES.length;
  const done = total - openMilestones(release.milestones).length;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <ProgressBar label="Milestones done" fraction={done / total} />
      </View>
      <Text variant="figure">{`${done}/${total}`}</Text>
    </View>
  );
}
