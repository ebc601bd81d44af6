import { router } from "expo-router";

/** Where in which version a comment sits. */
export interface Moment {
  versionId: string;
  timeSec: number;
}

/** Opens the version's screen, which plays from `t`. */
export function openMoment({ versionId, timeSec }: Moment): void {
  router.push(`/version/${versionId}?t=${timeSec}`);
}
