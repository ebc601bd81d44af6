import { AppState } from "react-native";

import { accountStoresLoaded } from "@/lib/account/accountStore";
import { followAccount, onSignOut } from "@/lib/account/lifecycle";
import { watchOnline } from "@/lib/api/connection";
import { deleteArtworkFiles } from "@/lib/device/artworkFiles";
import { deleteKeptFiles } from "@/lib/device/keptFiles";
import { useKeptFiles } from "@/stores/keptStore";
import { usePlaybackSettings } from "@/stores/playbackSettings";
import {
  currentTrack,
  IDLE_PLAYER,
  usePlayerStore,
} from "@/stores/playerStore";
import { toastError } from "@/stores/prompts";
import { showInWidget } from "@/widgets/showInWidget";
import { widgetContent } from "@/widgets/widgetContent";
import { closeKeptVersions, openKeptVersions } from "./keep";
import { refreshTracks } from "./knownTracks";
import { prepareAudioSession } from "./nativeAudio";
import {
  artworkOf,
  forgetArtwork,
  retryArtwork,
  useFetchedArtwork,
} from "./nowPlaying";
import { EMPTY_QUEUE, neighbours } from "./queue";
import { Recovery } from "./recovery";
import { followSavedQueue } from "./savedQueue";
import { sourceOf } from "./sources";
import * as transport from "./transport";

const state = usePlayerStore.getState;
const recovery = new Recovery();

let started: Promise<void> | null = null;
let opened: Promise<void> = Promise.resolve();
let closeAccount: (() => void) | undefined;
let inWidget = "";

/** The lock screen and the widget are both drawn from the one state. */
function announce(): void {
  transport.updateLockScreen();
  const content = widgetContent();
  if (JSON.stringify(content) !== inWidget) {
    inWidget = JSON.stringify(content);
    showInWidget(content).catch((error: unknown) =>
      console.warn("The widget was not updated.", error),
    );
  }
  const [next] = neighbours(state().queue, 1, 1);
  if (next && state().phase === "playing") {
    artworkOf(state().tracks[next.trackId]);
  }
}

/** Changes to another copy at once if `mustLeave`, and else from the next track. */
function followSources(mustLeave: boolean): void {
  transport.observe();
  const { queue, copy } = state();
  if (mustLeave && copy && copy !== sourceOf(currentTrack())?.copy) {
    transport.carryOn(queue, transport.readPosition());
  } else {
    transport.editQueue((same) => same);
  }
}

/** Another device may have renamed or deleted what is queued. */
function catchUp(): void {
  transport.observe();
  recovery.checkNow();
  retryArtwork();
  refreshTracks(state().queue.entries.map(({ trackId }) => trackId)).catch(
    (error: unknown) => console.warn("The queue was not refreshed.", error),
  );
}

function openAccount(account: string): () => void {
  let isOpen = true;
  const foreground = AppState.addEventListener("change", (status) => {
    if (status === "active") catchUp();
  });
  const stops = [
    () => foreground?.remove(),
    watchOnline((online) => (online ? catchUp() : recovery.checkNow())),
    usePlaybackSettings.subscribe(() => followSources(true)),
    useKeptFiles.subscribe(({ uris }, before) => {
      if (uris !== before.uris) followSources(state().copy === "kept");
    }),
  ];
  opened = accountStoresLoaded()
    .then(() => openKeptVersions(account))
    .catch(toastError)
    .then(() => {
      if (!isOpen) return;
      stops.push(followSavedQueue());
      catchUp();
    });
  return () => {
    isOpen = false;
    for (const stop of stops) stop();
    transport.hold(EMPTY_QUEUE, 0, false);
    usePlayerStore.setState(IDLE_PLAYER);
    closeKeptVersions();
    forgetArtwork();
  };
}

async function start(): Promise<void> {
  transport.observeTransport(recovery);
  usePlayerStore.subscribe(announce);
  useFetchedArtwork.subscribe(announce);
  onSignOut((account) => {
    deleteArtworkFiles();
    return deleteKeptFiles(account);
  });
  followAccount((account) => {
    closeAccount?.();
    closeAccount = account ? openAccount(account) : undefined;
    announce();
  });
  await prepareAudioSession().catch(toastError);
}

/**
 * Follows the signed-in account from now on, with or without a screen: Android
 * keeps playing when it has ended the activity. Resolves once the queue is back.
 */
export async function startPlayer(): Promise<void> {
  await (started ??= start());
  await opened;
}
