import { createAccountStore } from "@/lib/account/accountStore";

export const useProjectLayout = createAccountStore(
  { name: "projectLayout", version: 1 },
  () => ({ compact: false }),
);
