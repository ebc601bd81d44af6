import type { ReactElement } from "react";
import { View } from "react-native";

import { formatTime } from "@mixver/audio/time";

import { Button } from "@/components/ui/button";
import { Switch } from "@/components/ui/toggles";
import {
  readComparisonPlayhead,
  type ComparisonControls,
} from "@/hooks/useComparison";
import { loopFrom, loopUntil } from "@/lib/versions/comparing";

export function LoopControls({
  comparison: { loop, setLoop },
  durationSec,
}: {
  comparison: ComparisonControls;
  durationSec: number;
}): ReactElement {
  const startHere = (): void =>
    setLoop(loopFrom(readComparisonPlayhead(), loop, durationSec));
  const moveEnd = (toSec: number): void => {
    if (loop) setLoop(loopUntil(toSec, loop, durationSec));
  };
  return (
    <View className="gap-2">
      <Switch
        label="Loop a section"
        hint={
          loop
            ? `${formatTime(loop.startSec)} to ${formatTime(loop.endSec)}`
            : "Repeats from the playhead."
        }
        checked={loop !== null}
        onChange={(isOn) => (isOn ? startHere() : setLoop(null))}
      />
      {loop && (
        <View className="flex-row flex-wrap gap-2">
          {Object.entries({
            "Start here": startHere,
            "End here": () => moveEnd(readComparisonPlayhead()),
            "Twice as long": () => moveEnd(2 * loop.endSec - loop.startSec),
          }).map(([label, onPress]) => (
            <Button
              key={label}
              label={label}
              variant="outline"
              size="small"
              className="grow"
              onPress={onPress}
            />
          ))}
        </View>
      )}
    </View>
  );
}
