import type { ComponentProps, ReactElement } from "react";
import Feather from "@expo/vector-icons/Feather";

import { colors, type ColorName } from "@mixver/theme/colors";

export type IconName = ComponentProps<typeof Feather>["name"];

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
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
