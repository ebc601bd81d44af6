import { create } from "zustand";

/** Apart from the player's state, so that a tick redraws only a scrubber. */
export const usePositionStore = create(() => ({ positionSec: 0 }));
