import { Platform } from "react-native";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { api } from "@/lib/api/client";
import { refresh } from "@/lib/api/queryClient";
import { flushEdits } from "@/lib/outbox/accountOutbox";

/** The size that stores ask for; a larger photo only makes the upload slower. */
const COVER_SIDE = 3000;
const UPLOAD_TIMEOUT_MS = 120_000;

export type ArtworkChoice = { uri: string } | "cancelled" | "denied";

/** A phone's photo becomes a JPEG here, since the server cannot read HEIC. */
async function asJpeg(
  uri: string,
  width: number,
  height: number,
): Promise<string> {
  const photo = ImageManipulator.manipulate(uri);
  if (Math.min(width, height) > COVER_SIDE) {
    photo.resize(
      width < height ? { width: COVER_SIDE } : { height: COVER_SIDE },
    );
  }
  const image = await photo.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 }))
    .uri;
}

export async function chooseArtwork(): Promise<ArtworkChoice> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
  const photo = assets?.[0];
  if (!photo) return "cancelled";
  // Browsers hand over JPEG themselves wherever they can read HEIC.
  if (Platform.OS === "web") return { uri: photo.uri };
  return { uri: await asJpeg(photo.uri, photo.width, photo.height) };
}

export async function uploadArtwork(
  projectId: string,
  uri: string,
): Promise<void> {
  await flushEdits();
  const bytes = await (await fetch(uri)).arrayBuffer();
  await api.put(`/projects/${projectId}/artwork`, bytes, {
    headers: { "Content-Type": "application/octet-stream" },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  void refresh([]);
}
