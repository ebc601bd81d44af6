export type ShortcutListener = (key: string) => boolean;

/** A phone has no keys to listen for. */
export const listenForShortcuts:
  ((listener: ShortcutListener) => () => void) | null = null;
