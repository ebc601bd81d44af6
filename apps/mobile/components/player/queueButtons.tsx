import type { ReactElement } from "react";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { addToQueue, playNext } from "@/lib/player/commands";

/** A lesser action beside Play, light enough not to compete with it. */
export function QuietButton({
  label,
  icon,
  isOn = false,
  ...props
}: TouchableProps & {
  label: string;
  icon: IconName;
  isOn?: boolean;
}): ReactElement {
  return (
    <Touchable className="flex-1 items-center gap-1 px-1 py-1.5" {...props}>
      <Icon name={icon} color={isOn ? "primary" : "text"} />
      <Text variant="small" tone="muted" className="text-center text-xs">
        {label}
      </Text>
    </Touchable>
  );
}

export function QueueButtons({
  versionId,
}: {
  versionId: string;
}): ReactElement {
  return (
    <>
      <QuietButton
        label="Play next"
        icon="corner-down-right"
        onPress={() => playNext([versionId])}
      />
      <QuietButton
        label="Add to queue"
        icon="list"
        onPress={() => addToQueue([versionId])}
      />
    </>
  );
}
