import {
  createAudioPlayer,
  createAudioPlaylist,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioPlaylist,
} from "expo-audio";

export type { AudioMetadata, AudioPlayer, AudioPlaylist } from "expo-audio";

const PLAYLIST_TICK_MS = 200;
const PLAYER_TICK_MS = 100;

/** Both phones give the lock screen only to audio that does not mix. */
export function prepareAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
}

export function openPlaylist(uris: string[]): AudioPlaylist {
  return createAudioPlaylist({
    sources: uris.map((uri) => ({ uri })),
    updateInterval: PLAYLIST_TICK_MS,
  });
}

export function closePlaylist(playlist: AudioPlaylist): void {
  playlist.pause();
  playlist.destroy();
  playlist.release();
}

export function openPlayer(uri: string): AudioPlayer {
  return createAudioPlayer(
    { uri },
    {
      updateInterval: PLAYER_TICK_MS,
      // Else iOS ends the audio session on a pause, which stops a loading queue.
      keepAudioSessionActive: true,
      // An AirPlay receiver would take over one file, and ignore its level.
      allowsExternalPlayback: false,
    },
  );
}

export function closePlayer(player: AudioPlayer): void {
  player.pause();
  player.clearLockScreenControls();
  player.remove();
  player.release();
}
