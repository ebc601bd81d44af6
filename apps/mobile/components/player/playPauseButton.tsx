import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "@mixver/theme/colors";

import { Touchable } from "@/components/ui/touchable";
import { mergeClasses } from "@/lib/mergeClasses";
import { togglePlayback } from "@/lib/player/commands";
import { usePlayerStore } from "@/stores/playerStore";

const PLAY = "M8 5v14l11.5-7z";
const PAUSE = "M7 5h3v14H7zM14 5h3v14h-3z";

export function PlayPauseButton({
  large = false,
}: {
  large?: boolean;
}): ReactElement {
  const phase = usePlayerStore((state) => state.phase);
  const color = large ? colors["on-primary"] : colors.text;
  const size = large ? 36 : 26;
  return (
    <Touchable
      aria-label={phase === "paused" ? "Play" : "Pause"}
      onPress={togglePlayback}
      className={mergeClasses(
        "items-center justify-center rounded-full",
        large && "size-[72px] bg-primary",
      )}
    >
      <View aria-hidden>
        {phase === "buffering" ? (
          <ActivityIndicator color={color} />
        ) : (
          <Svg width={size} height={size} viewBox="0 0 24 24">
            <Path
              d={phase === "paused" ? PLAY : PAUSE}
              fill={color}
              stroke={color}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </Touchable>
  );
}
