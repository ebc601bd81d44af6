import * as SecureStore from "expo-secure-store";

// Playback goes on, and needs the token, while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function readSecret(key: string): string | null {
  return SecureStore.getItem(key, OPTIONS);
}

export function writeSecret(key: string, value: string): void {
  SecureStore.setItem(key, value, OPTIONS);
}
