import { runInNewContext } from "node:vm";
import { File } from "expo-file-system";
import { widgets, widgetsDirectory } from "expo-widgets";

import {
  pass,
  playAlbum,
  signOut,
  version,
} from "@/lib/player/__tests__/support/listener";
import { togglePlayback } from "@/lib/player/commands";

const VIEWS = ["HStack", "VStack", "Image", "Spacer", "Text"];
const MODIFIERS = Object.keys(require("@expo/ui/swift-ui/modifiers"));

/** Runs the layout as its extension does: from source, with only Expo UI in scope. */
function onHomeScreen(widgetFamily) {
  const { layout, readProps } = widgets.NowPlaying;
  const views = [];
  const draw = (type, given) => views.push({ type, ...given });
  runInNewContext(`(${layout})`, {
    ...Object.fromEntries(VIEWS.map((name) => [name, name])),
    ...Object.fromEntries(
      MODIFIERS.map((name) => [name, (value) => ({ [name]: value })]),
    ),
    _jsx: draw,
    _jsxs: draw,
  })(readProps(), { widgetFamily });
  const picture = views.find(({ uiImage }) => uiImage).uiImage;
  expect(picture.startsWith(widgetsDirectory)).toBe(true);
  expect(views.at(-1).modifiers).toContainEqual({
    widgetURL: "mixver://player",
  });
  return {
    lines: views
      .filter(({ type }) => type === "Text")
      .map(({ children }) => children),
    picture: new File(picture).textSync(),
  };
}

test.each(["systemSmall", "systemMedium"])(
  "%s shows idle, playing and paused, with artwork from the app group",
  async (family) => {
    const idle = {
      lines: ["Nothing playing", "Tap to choose a mix", ""],
      picture: "picture",
    };
    expect(onHomeScreen(family)).toEqual(idle);
    version("amber", {
      number: 7,
      project: { title: "Song", thumbnailUrl: "/art/amber" },
    });
    await playAlbum(["amber"]);
    expect(onHomeScreen(family)).toEqual({
      lines: ["v7 · Song", "Low Tide", "Playing"],
      picture: expect.stringContaining("/art/amber"),
    });
    togglePlayback();
    await pass(0);
    expect(onHomeScreen(family).lines).toEqual([
      "v7 · Song",
      "Low Tide",
      "Paused",
    ]);
    signOut();
    await pass(0);
    expect(onHomeScreen(family)).toEqual(idle);
  },
);

test("says playing for as long as the app runs, and paused once it was ended", async () => {
  await playAlbum(["amber"]);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(onHomeScreen("systemSmall").lines).toContain("Playing");
  // The clock moves on, but none of the app's timers runs.
  jest.setSystemTime(Date.now() + 2 * 60_000);
  expect(onHomeScreen("systemSmall").lines).toContain("Paused");
});
