import type { ReactElement } from "react";
import { View } from "react-native";

import type { Version } from "@mixver/contract/versions";

import { useOnline } from "@/lib/api/connection";
import { DEVICE_NOUN } from "@/lib/device/keptFiles";
import { keepVersion, releaseVersion } from "@/lib/player/keep";
import { versionTrack, type Track } from "@/lib/player/track";
import { useKeptFiles, useKeptVersions } from "@/stores/keptStore";
import { QueueButtons, QuietButton } from "./queueButtons";

function KeepButton({ track }: { track: Track }): ReactElement {
  const isKept = useKeptVersions(({ kept }) => track.id in kept);
  const fraction = useKeptFiles(({ progress }) => progress[track.id]);
  const isOnline = useOnline();
  if (!isKept && fraction === undefined) {
    return (
      <QuietButton
        label={`Keep on this ${DEVICE_NOUN}`}
        icon="arrow-down-circle"
        disabled={!isOnline}
        onPress={() => keepVersion(track)}
      />
    );
  }
  return (
    <QuietButton
      label={
        isKept
          ? `Remove from this ${DEVICE_NOUN}`
          : `Keeping ${Math.round((fraction ?? 0) * 100)}% · Cancel`
      }
      isOn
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
      <View className="flex-row">
        <QueueButtons versionId={track.id} />
        <KeepButton track={track} />
      </View>
    )
  );
}
