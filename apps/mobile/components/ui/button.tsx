import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { colors, type ColorName } from "@mixver/theme/colors";

import { mergeClasses } from "@/lib/mergeClasses";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const LOOKS = {
  primary: { surface: "bg-primary", ink: "on-primary" },
  secondary: { surface: "bg-secondary", ink: "on-secondary" },
  outline: { surface: "border border-border bg-card", ink: "text" },
  ghost: { surface: "", ink: "text" },
  link: { surface: "", ink: "primary" },
  danger: { surface: "bg-danger", ink: "on-danger" },
  dangerOutline: { surface: "border border-border bg-card", ink: "danger" },
} as const satisfies Record<string, { surface: string; ink: ColorName }>;

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: keyof typeof LOOKS;
};

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  busy = false,
  disabled,
  className,
  ...props
}: Props & {
  icon?: IconName;
  size?: "regular" | "small";
  busy?: boolean;
}): ReactElement {
  const { surface, ink } = LOOKS[variant];
  const small = size === "small";
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={mergeClasses(
        "flex-row items-center justify-center gap-2 rounded-control py-2",
        small ? "px-3" : "min-h-12 px-4",
        busy && "opacity-100",
        surface,
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 18} color={ink} />
      )}
      <Text
        variant={small ? "label" : "strong"}
        className="shrink text-center"
        style={{ color: colors[ink] }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is its accessible name. */
export function IconButton({
  label,
  icon,
  variant = "ghost",
  size = 22,
  busy = false,
  color,
  className,
  ...props
}: Props & {
  icon: IconName;
  size?: number;
  color?: ColorName;
  busy?: boolean;
}): ReactElement {
  const { surface, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses(
        "items-center justify-center rounded-full",
        surface,
        className,
      )}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        <Icon name={icon} size={size} color={color ?? ink} />
      )}
    </Touchable>
  );
}
