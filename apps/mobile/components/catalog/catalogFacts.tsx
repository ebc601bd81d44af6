import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

/** Labelled codes and dates, one to a line. */
export function CatalogFacts({
  facts,
}: {
  facts: Record<string, string | null>;
}): ReactElement {
  return (
    <View className="gap-1">
      {Object.entries(facts).map(([label, value]) => (
        <View
          key={label}
          className="flex-row flex-wrap justify-between gap-x-3"
        >
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text variant="figure" tone={value ? "plain" : "muted"}>
            {value ?? "Not set"}
          </Text>
        </View>
      ))}
    </View>
  );
}
