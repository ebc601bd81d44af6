import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  create,
  type Mutate,
  type StateCreator,
  type StoreApi,
  type UseBoundStore,
} from "zustand";
import {
  createJSONStorage,
  persist,
  type PersistOptions,
} from "zustand/middleware";

import { followAccount } from "./lifecycle";
import { storageKey } from "./storage";

type Options<State, Stored> = { name: string; version: number } & Pick<
  PersistOptions<State, Stored>,
  "migrate" | "partialize" | "merge"
>;

const loading = new Map<string, Promise<void>>();

/** Resolves once every account store holds what was saved for this account. */
export async function accountStoresLoaded(): Promise<void> {
  await Promise.all(loading.values());
}

/**
 * A zustand store that is saved per server and account. It goes back to its
 * first state when the account closes, and loads the next account's by itself.
 */
export function createAccountStore<State, Stored = State>(
  options: Options<State, Stored>,
  initialState: StateCreator<State, [["zustand/persist", unknown]]>,
): UseBoundStore<Mutate<StoreApi<State>, [["zustand/persist", Stored]]>> {
  let key: string | null = null;
  // Until the saved state is read, a write would replace it with an empty one.
  let writable = false;

  const store = create<State>()(
    persist(initialState, {
      ...options,
      skipHydration: true,
      storage: createJSONStorage<Stored>(() => ({
        getItem: async () => {
          const reading = key;
          const saved = reading && (await AsyncStorage.getItem(reading));
          writable = reading === key;
          return writable ? saved : null;
        },
        setItem: (_name, value) =>
          key && writable && AsyncStorage.setItem(key, value),
        removeItem: () => key && AsyncStorage.removeItem(key),
      })),
    }),
  );

  followAccount((account) => {
    writable = false;
    key = account && storageKey(account, options.name);
    store.setState(store.getInitialState(), true);
    if (key) {
      loading.set(options.name, Promise.resolve(store.persist.rehydrate()));
    }
  });
  return store;
}
