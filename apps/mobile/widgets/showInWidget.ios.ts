import { Directory, File } from "expo-file-system";
import { createWidget, widgetsDirectory } from "expo-widgets";

import { colors } from "@mixver/theme/colors";

import { NowPlayingLayout, type IosWidgetProps } from "./iosWidget";
import widget from "./widget.json";
import { IDLE_CONTENT, PLAYER_LINK, type WidgetContent } from "./widgetContent";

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

export async function showInWidget({
  artworkUri,
  ...words
}: WidgetContent): Promise<void> {
  // The props end up in a property list, which cannot hold a null.
  const artwork = artworkUri && { artworkUri: shareArtwork(artworkUri) };
  nowPlaying.updateSnapshot({ ...words, ...artwork, ...FRAME });
}
