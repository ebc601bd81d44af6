import type { ReactElement } from "react";
import { router } from "expo-router";

import { Screen } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="compass"
        title="There is nothing at this address"
        message="The link may be incomplete."
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
