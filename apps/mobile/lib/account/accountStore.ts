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

import { watchOtherTabs } from "@/lib/device/otherTabs";
import { tabStorage } from "@/lib/device/thisTab";
import { followAccount, onSignOut } from "./lifecycle";
import { storageKey } from "./storage";

type Options<State, Stored> = {
  name: string;
  version: number;
  /**
   * In a browser, "apart" gives each tab a state of its own, and "together"
   * keeps every tab's the same. Otherwise the tab that wrote last is remembered.
   */
  tabs?: "apart" | "together";
} & Pick<PersistOptions<State, Stored>, "migrate" | "partialize" | "merge">;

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
  { tabs, ...options }: Options<State, Stored>,
  initialState: StateCreator<State, [["zustand/persist", unknown]]>,
): UseBoundStore<Mutate<StoreApi<State>, [["zustand/persist", Stored]]>> {
  const storage = tabs === "apart" ? tabStorage : AsyncStorage;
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
          const saved = reading && (await storage.getItem(reading));
          writable = reading === key;
          return writable ? saved : null;
        },
        setItem: (_name, value) =>
          key && writable && storage.setItem(key, value),
        removeItem: () => key && storage.removeItem(key),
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
  if (tabs === "apart") {
    onSignOut((account) =>
      tabStorage.removeItem(storageKey(account, options.name)),
    );
  }
  if (tabs === "together") {
    watchOtherTabs((written) => {
      if (written === key) void store.persist.rehydrate();
    });
  }
  return store;
}
