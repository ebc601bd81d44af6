import type { ComponentProps, ReactElement } from "react";
import { TextInput, View } from "react-native";

import { colors } from "@mixver/theme/colors";

import { mergeClasses } from "@/lib/mergeClasses";
import { Text } from "./text";

export type InputProps = ComponentProps<typeof TextInput> & {
  label: string;
  /** Leaves the label to screen readers, where the purpose is plain to see. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
};

export function Input({
  label,
  hideLabel = false,
  hint,
  error,
  className,
  ...props
}: InputProps): ReactElement {
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        placeholderTextColor={colors["muted-text"]}
        selectionColor={colors.primary}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={mergeClasses(
          "min-h-12 rounded-control border bg-muted px-3 py-2.5 font-regular text-[16px] text-text",
          error ? "border-danger" : "border-border focus:border-primary",
          props.multiline && "min-h-28",
          className,
        )}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
