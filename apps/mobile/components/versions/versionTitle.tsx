import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

/** The number in figures and the label, on one line; badges follow. */
export function VersionTitle({
  number,
  label,
  children,
}: {
  number: number | null;
  label: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {number !== null && (
        <Text variant="figure" tone="primary" className="text-body">
          v{number}
        </Text>
      )}
      <Text variant="strong" numberOfLines={1} className="flex-1">
        {label}
      </Text>
      {children}
    </View>
  );
}
