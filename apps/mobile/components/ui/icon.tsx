import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import Feather from "@expo/vector-icons/Feather";
import Svg, { Path } from "react-native-svg";

import { colors, type ColorName } from "@mixver/theme/colors";

export type IconName = ComponentProps<typeof Feather>["name"];

/** Feather has these in outline only. The triangle is centred by its weight. */
const FILLED: Partial<Record<IconName, string>> = {
  play: "M8 5v14l11.5-7z",
  pause: "M7 5h3v14H7zM14 5h3v14h-3z",
};

/** Decoration: the control around it carries the name. */
export function Icon({
  name,
  size = 20,
  color = "text",
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  const ink = colors[color];
  const shape = FILLED[name];
  if (!shape)
    return <Feather aria-hidden name={name} size={size} color={ink} />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={shape}
          fill={ink}
          stroke={ink}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
