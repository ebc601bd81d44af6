import type { ReactElement } from "react";

import type { Version } from "@mixver/contract/versions";

import { PlayToggle } from "@/components/ui/playToggle";
import { offersPause, usePlayback } from "@/hooks/usePlayback";
import { pausePlayback, playVersion } from "@/lib/player/commands";

export function PlayButton({
  version,
  inList = false,
}: {
  version: Version;
  inList?: boolean;
}): ReactElement {
  const phase = usePlayback(version.id);
  const isOn = offersPause(phase);
  return (
    <PlayToggle
      playing={isOn}
      subject={inList ? `v${version.number}` : undefined}
      look={inList ? "row" : "main"}
      onPress={() => (isOn ? pausePlayback() : playVersion(version))}
    />
  );
}
