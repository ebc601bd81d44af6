import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Switch } from "@/components/ui/toggles";
import { DEVICE_NOUN } from "@/lib/device/keptFiles";
import { countOf, dotted, formatSize } from "@/lib/format";
import { releaseAllVersions } from "@/lib/player/keep";
import { useKeptVersions } from "@/stores/keptStore";
import { usePlaybackSettings } from "@/stores/playbackSettings";
import { confirm } from "@/stores/prompts";

async function clearKept(): Promise<void> {
  const isSure = await confirm({
    title: `Remove the copies on this ${DEVICE_NOUN}?`,
    message: "Every version stays on the server, and streams from there.",
    confirmLabel: "Remove copies",
  });
  if (isSure) await releaseAllVersions();
}

export function PlaybackSettings(): ReactElement {
  const { dataSaver } = usePlaybackSettings();
  const kept = Object.values(useKeptVersions((state) => state.kept));
  const bytes = kept.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <Section title="Playback">
      <Card>
        <Switch
          label="Data saver"
          hint="Streams a 256 kbit/s AAC copy in place of lossless audio."
          checked={dataSaver}
          onChange={(isOn) => usePlaybackSettings.setState({ dataSaver: isOn })}
        />
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text>Kept on this {DEVICE_NOUN}</Text>
            <Text variant="small" tone="muted">
              {kept.length > 0
                ? dotted(countOf(kept.length, "version"), formatSize(bytes))
                : "Nothing yet. Keep a version to play it offline."}
            </Text>
          </View>
          {kept.length > 0 && (
            <Button
              label="Clear"
              variant="outline"
              size="small"
              onPress={clearKept}
            />
          )}
        </View>
      </Card>
    </Section>
  );
}
