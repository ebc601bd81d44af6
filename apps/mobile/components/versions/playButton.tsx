import type { ReactElement } from "react";

import type { Version } from "@mixver/contract/versions";

import { IconButton } from "@/components/ui/button";
import { usePlayback } from "@/hooks/usePlayback";
import { pausePlayback, playVersion } from "@/lib/player/commands";

/** In a list, the button names its version and stands out only while it plays. */
export function PlayButton({
  version,
  inList = false,
}: {
  version: Version;
  inList?: boolean;
}): ReactElement {
  const phase = usePlayback(version.id);
  const isOn = phase === "playing" || phase === "buffering";
  const verb = isOn ? "Pause" : "Play";
  return (
    <IconButton
      label={inList ? `${verb} v${version.number}` : verb}
      icon={isOn ? "pause" : "play"}
      size={inList ? 18 : 24}
      variant={inList && !isOn ? "outline" : "primary"}
      className={inList ? undefined : "size-14"}
      onPress={() => (isOn ? pausePlayback() : playVersion(version))}
    />
  );
}
