import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/** Only iOS says so before the keyboard moves. */
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
