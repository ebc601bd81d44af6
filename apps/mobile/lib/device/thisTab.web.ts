import type { StateStorage } from "zustand/middleware";

export const tabStorage: StateStorage = window.sessionStorage;

export function askBeforeClosing(): () => void {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}
