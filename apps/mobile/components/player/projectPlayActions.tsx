import type { ReactElement } from "react";
import { View } from "react-native";

import type { Project } from "@mixver/contract/projects";

import { Button } from "@/components/ui/button";
import { usePlayback } from "@/hooks/usePlayback";
import {
  playAllVersions,
  playVersionIds,
  togglePlayback,
} from "@/lib/player/commands";
import { QueueButtons } from "./queueButtons";

export function ProjectPlayActions({
  project: { id, currentVersionId },
}: {
  project: Project;
}): ReactElement | null {
  const playback = usePlayback(currentVersionId ?? "");
  if (!currentVersionId) return null;
  const isActive = playback === "playing" || playback === "buffering";
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Button
          label={isActive ? "Pause" : "Play"}
          icon={isActive ? "pause" : "play"}
          className="min-w-28 grow"
          onPress={() =>
            playback === "idle"
              ? playVersionIds([currentVersionId])
              : togglePlayback()
          }
        />
        <Button
          label="Play all versions"
          icon="layers"
          variant="outline"
          className="shrink grow"
          onPress={() => playAllVersions(id)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <QueueButtons versionId={currentVersionId} />
      </View>
    </View>
  );
}
