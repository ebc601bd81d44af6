import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StateStorage } from "zustand/middleware";

/** Outlasts a restart, and no other tab sees it. A phone has no other tabs. */
export const tabStorage: StateStorage = AsyncStorage;

/** Has the browser ask before the tab is closed or reloaded, until stopped. */
export function askBeforeClosing(): () => void {
  return () => {};
}
