import type { ShortcutListener } from "./shortcuts";

const TAKES_EVERY_KEY = "input, textarea, [role=dialog]";
const TAKES_SPACE = "button, [role=button], [role=switch]";

/** Offers each plain key press, in lower case; the listener says if it took it. */
export function listenForShortcuts(listener: ShortcutListener): () => void {
  const offer = (event: KeyboardEvent): void => {
    const { key, target, repeat, ctrlKey, metaKey, altKey } = event;
    const owners =
      key === " " ? `${TAKES_EVERY_KEY}, ${TAKES_SPACE}` : TAKES_EVERY_KEY;
    if (repeat || ctrlKey || metaKey || altKey) return;
    if (target instanceof Element && target.closest(owners)) return;
    if (listener(key.toLowerCase())) event.preventDefault();
  };
  window.addEventListener("keydown", offer, true);
  return () => window.removeEventListener("keydown", offer, true);
}
