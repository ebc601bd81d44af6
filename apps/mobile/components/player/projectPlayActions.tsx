import type { ReactElement } from "react";
import { View } from "react-native";

import type { Project } from "@mixver/contract/projects";

import { IconButton } from "@/components/ui/button";
import { usePlayback } from "@/hooks/usePlayback";
import {
  playAllVersions,
  playVersionIds,
  togglePlayback,
} from "@/lib/player/commands";
import { QueueButtons, QuietButton } from "./queueButtons";

export function ProjectPlayActions({
  project: { id, currentVersionId },
}: {
  project: Project;
}): ReactElement | null {
  const playback = usePlayback(currentVersionId ?? "");
  if (!currentVersionId) return null;
  const isActive = playback === "playing" || playback === "buffering";
  return (
    <View className="flex-row items-center">
      <IconButton
        label={isActive ? "Pause" : "Play"}
        icon={isActive ? "pause" : "play"}
        variant="primary"
        className="mr-2 size-14"
        onPress={() =>
          playback === "idle"
            ? playVersionIds([currentVersionId])
            : togglePlayback()
        }
      />
      <QuietButton
        label="Play all versions"
        icon="layers"
        onPress={() => playAllVersions(id)}
      />
      <QueueButtons versionId={currentVersionId} />
    </View>
  );
}
