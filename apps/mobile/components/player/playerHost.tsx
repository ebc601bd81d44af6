import { useEffect, useLayoutEffect } from "react";

import { useMe } from "@/lib/api/me";
import { startPlayer } from "@/lib/player/lifecycle";
import { usePlayerStore } from "@/stores/playerStore";

/** Starts the player, and tells it whose music it plays. */
export function PlayerHost(): null {
  const ownArtistName = useMe().data?.artistName;
  // Ahead of any screen that plays as soon as it opens.
  useLayoutEffect(() => void startPlayer(), []);
  useEffect(() => {
    if (ownArtistName) usePlayerStore.setState({ ownArtistName });
  }, [ownArtistName]);
  return null;
}
