import type { ReactElement, ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";
import { router, type Href } from "expo-router";

import { IconButton } from "./button";
import { Text } from "./text";

/** Goes back, or to `fallback` when the screen was opened by a link. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Screen({
  title,
  tab = false,
  backTo,
  actions,
  scroll = true,
  footer,
  children,
}: {
  title: string;
  /** A tab's own screen has a large title and no way back. */
  tab?: boolean;
  backTo?: Href;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Turn it off for a list that scrolls by itself; the gutters go too. */
  scroll?: boolean;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1 bg-page">
      <View
        className={
          tab
            ? "min-h-16 flex-row items-center gap-1 pl-4 pr-3 pt-2"
            : "min-h-14 flex-row items-center gap-1 pl-1 pr-2"
        }
      >
        {!tab && (
          <IconButton
            label="Back"
            icon="chevron-left"
            size={28}
            onPress={() => goBack(backTo)}
          />
        )}
        <Text
          role="heading"
          variant={tab ? "title" : "lead"}
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      {scroll ? (
        <ScrollView
          // A screen with no control in it must still scroll by keyboard.
          tabIndex={Platform.OS === "web" ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerClassName="gap-6 px-4 pb-8 pt-2"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>
      )}
    </View>
  );
}
