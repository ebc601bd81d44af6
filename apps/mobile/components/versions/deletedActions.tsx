import type { ReactElement } from "react";
import { View } from "react-native";

import type { Version } from "@mixver/contract/versions";

import { Button } from "@/components/ui/button";
import { askToDestroy, restore } from "@/lib/versions/actions";

export function DeletedActions({
  version,
  onDestroyed,
}: {
  version: Version;
  onDestroyed?: () => void;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Restore"
        icon="rotate-ccw"
        size="small"
        className="grow"
        onPress={() => restore(version)}
      />
      <Button
        label="Delete forever"
        size="small"
        variant="dangerOutline"
        className="grow"
        onPress={async () => (await askToDestroy(version)) && onDestroyed?.()}
      />
    </View>
  );
}
