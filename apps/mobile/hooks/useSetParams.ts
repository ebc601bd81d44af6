import { useNavigation } from "expo-router";

type SetParams = (params: Record<string, string | undefined>) => void;

/** Changes this screen's query string; `router.setParams` changes the top one's. */
export function useSetParams(): SetParams {
  return useNavigation<{ setParams: SetParams }>().setParams;
}
