import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import { SplashScreen, type ErrorBoundaryProps } from "expo-router";

import { EmptyState } from "@/components/ui/states";

export function CrashScreen({
  error,
  retry,
}: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <View role="alert" className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert-triangle"
        title="Something went wrong"
        message={`Your versions and saved changes are safe.\n${error.message}`}
        action={{ label: "Try again", onPress: retry }}
      />
    </View>
  );
}
