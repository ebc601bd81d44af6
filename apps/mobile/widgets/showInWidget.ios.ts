import { Directory, File } from "expo-file-system";
import { createWidget, widgetsDirectory } from "expo-widgets";

import { colors } from "@mixver/theme/colors";

import { NowPlayingLayout, type IosWidgetProps } from "./iosWidget";
import widget from "./widget.json";
import {
  IDLE_CONTENT,
  PAUSED,
  PLAYER_LINK,
  type WidgetContent,
} from "./widgetContent";

const HEARTBEAT_MS = 60_000;

const FRAME = {
  link: PLAYER_LINK,
  ink: {
    ground: colors.muted,
    text: colors.text,
    muted: colors["muted-text"],
    accent: colors.primary,
  },
};

const nowPlaying = createWidget<IosWidgetProps>(widget.name, NowPlayingLayout, {
  ...IDLE_CONTENT,
  ...FRAME,
});

/** The widget can read only the app group's folder, which holds one picture. */
function shareArtwork(uri: string): string {
  const source = new File(uri);
  const folder = new Directory(widgetsDirectory, "artwork");
  const shared = new File(folder, source.name);
  if (!shared.exists) {
    if (folder.exists) folder.delete();
    folder.create();
    source.copySync(shared);
  }
  return shared.uri;
}

let heartbeat: ReturnType<typeof setInterval> | undefined;

export async function showInWidget({
  artworkUri,
  ...words
}: WidgetContent): Promise<void> {
  clearInterval(heartbeat);
  // The props end up in a property list, which cannot hold a null.
  const artwork = artworkUri && { artworkUri: shareArtwork(artworkUri) };
  const props = { ...words, ...artwork, ...FRAME };
  if (words.state !== "playing") return nowPlaying.updateSnapshot(props);
  // An app that is swiped away cannot say so, so "Playing" lapses unless renewed.
  const renew = (): void =>
    nowPlaying.updateTimeline([
      { date: new Date(), props },
      {
        date: new Date(Date.now() + 2 * HEARTBEAT_MS),
        props: { ...props, ...PAUSED },
      },
    ]);
  heartbeat = setInterval(renew, HEARTBEAT_MS);
  renew();
}
