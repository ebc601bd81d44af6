import { Platform } from "react-native";

import { AndroidPlaylist } from "@/lib/player/__tests__/support/androidPlaylist";
import { IosPlaylist } from "@/lib/player/__tests__/support/iosPlaylist";
import { phone } from "@/lib/player/__tests__/support/phone";
import { SinglePlayer } from "@/lib/player/__tests__/support/singlePlayer";

export function createAudioPlaylist({ sources }) {
  return Platform.OS === "ios"
    ? new IosPlaylist(sources)
    : new AndroidPlaylist(sources);
}

export function createAudioPlayer(source, options) {
  return new SinglePlayer(source, options);
}

export async function setAudioModeAsync(mode) {
  phone.audioMode = mode;
}
