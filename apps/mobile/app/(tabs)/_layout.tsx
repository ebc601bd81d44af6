import type { ReactElement } from "react";
import { Tabs } from "expo-router/js-tabs";

/** The root draws the tab bar, so that it stays under every screen. */
export default function TabsLayout(): ReactElement {
  return (
    <Tabs tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="projects" />
      <Tabs.Screen name="releases" />
      <Tabs.Screen name="feed" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
