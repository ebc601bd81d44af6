import { createAccountStore } from "@/lib/account/accountStore";

export const usePlaybackSettings = createAccountStore(
  { name: "playbackSettings", version: 1 },
  () => ({ dataSaver: false }),
);
