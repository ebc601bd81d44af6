import { usePreventRemove } from "expo-router";

import { confirmDiscard } from "@/stores/prompts";

/**
 * Asks before the screen is left with unsaved text. Call what it returns just
 * before leaving on purpose, such as after a save.
 */
export function useLeaveGuard(unsaved: boolean): () => void {
  const allowLeaving = usePreventRemove(unsaved, async ({ repeat }) => {
    if (await confirmDiscard()) repeat();
  });
  return allowLeaving;
}
