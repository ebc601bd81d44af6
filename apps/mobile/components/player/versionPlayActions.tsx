import type { ReactElement } from "react";
import { View } from "react-native";

import type { Version } from "@mixver/contract/versions";

import { Button } from "@/components/ui/button";
import { useOnline } from "@/lib/api/connection";
import { DEVICE_NOUN } from "@/lib/device/keptFiles";
import { keepVersion, releaseVersion } from "@/lib/player/keep";
import { versionTrack, type Track } from "@/lib/player/track";
import { useKeptFiles, useKeptVersions } from "@/stores/keptStore";
import { QueueButtons } from "./queueButtons";

function KeepButton({ track }: { track: Track }): ReactElement {
  const isKept = useKeptVersions(({ kept }) => track.id in kept);
  const fraction = useKeptFiles(({ progress }) => progress[track.id]);
  const isOnline = useOnline();
  const look = {
    variant: "outline",
    size: "small",
    className: "grow",
  } as const;
  if (!isKept && fraction === undefined) {
    return (
      <Button
        {...look}
        label={`Keep on this ${DEVICE_NOUN}`}
        icon="arrow-down-circle"
        disabled={!isOnline}
        onPress={() => keepVersion(track)}
      />
    );
  }
  return (
    <Button
      {...look}
      label={
        isKept
          ? `Remove from this ${DEVICE_NOUN}`
          : `Keeping ${Math.round((fraction ?? 0) * 100)}% · Cancel`
      }
      icon={isKept ? "check-circle" : "x-circle"}
      onPress={() => releaseVersion(track.id)}
    />
  );
}

export function VersionPlayActions({
  version,
}: {
  version: Version;
}): ReactElement | null {
  const track = versionTrack(version);
  return (
    track && (
      <View className="flex-row flex-wrap gap-2">
        <QueueButtons versionId={track.id} />
        <KeepButton track={track} />
      </View>
    )
  );
}
