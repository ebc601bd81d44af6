import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** The frame of the screens that come before the tabs. */
export function WelcomePage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center p-6"
    >
      <View className="w-full max-w-sm gap-8 self-center">{children}</View>
    </ScrollView>
  );
}
