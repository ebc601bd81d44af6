import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="lead" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
