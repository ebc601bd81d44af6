import { File } from "expo-file-system";

import { usePositionStore } from "@/stores/positionStore";
import * as commands from "../commands";
import * as queueCommands from "../queueCommands";
import {
  ALBUM,
  expectPaused,
  expectPlaying,
  isIos,
  numbered,
  order,
  outside,
  pass,
  PLACEHOLDER,
  playAlbum,
  playOut,
  settle,
  signOut,
  version,
} from "./support/listener";
import { phone, TRACK_SEC } from "./support/phone";

describe("the lock screen", () => {
  test("shows the number first, the artist, the label and always a picture", async () => {
    commands.playVersion(version("amber", { number: 7, label: "Vox up" }));
    await pass(1);
    expect(phone.lockScreen).toMatchObject({
      metadata: {
        title: "v7 · amber",
        artist: "Low Tide",
        albumTitle: "Vox up",
        artworkUrl: PLACEHOLDER,
      },
      options: {
        showNextTrack: true,
        showPreviousTrack: true,
        isLiveStream: false,
      },
    });
    expect(phone.audioMode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMix",
    });
    commands.updateVersion("amber", { label: "Final" });
    commands.updateProject("project-amber", { title: "Ember" });
    expect(phone.lockScreen.metadata).toMatchObject({
      title: "v7 · Ember",
      albumTitle: "Final",
    });
  });

  test("drives play, pause, seek, next and previous, taken once for all tracks", async () => {
    await playAlbum(ALBUM);
    await outside("pause");
    await outside("seekTo", 42);
    expectPaused();
    expect(usePositionStore.getState().positionSec).toBe(42);
    await outside("play");
    expectPlaying("amber");
    await outside("next");
    expectPlaying("basalt");
    await outside("previous");
    expectPlaying("amber");
    await outside("previous");
    expectPlaying("amber");
    await playAlbum(["other"]);
    expectPlaying("other");
    expect(phone.activations).toBe(1);
  });

  test.each([
    ["awake", settle],
    ["asleep", () => {}],
  ])(
    "agrees after 20 fast skips each way, with JavaScript %s",
    async (_, between) => {
      await playAlbum(numbered(50), { startIndex: 10 });
      for (const [command, lands] of [
        ["next", "song30"],
        ["previous", "song10"],
      ]) {
        for (let skip = 0; skip < 20; skip++) {
          phone.playlist[command]();
          await between();
        }
        await pass(1);
        // Swift stops a player that is skipped back while it still loads, and
        // JavaScript that slept through it cannot tell that from a pause.
        if (isIos && command === "previous" && between !== settle)
          await outside("play");
        expectPlaying(lands);
      }
    },
  );

  test("never gives late artwork to the next track", async () => {
    const arrive = {};
    const download = File.downloadFileAsync;
    const slow = jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementation(async (url, ...rest) => {
        await new Promise(
          (resolve) => (arrive[url.split("/").at(-1)] = resolve),
        );
        return download(url, ...rest);
      });
    for (const id of ALBUM)
      version(id, { project: { title: id, thumbnailUrl: `/art/${id}` } });
    const shown = () => new File(phone.lockScreen.metadata.artworkUrl);
    await playAlbum(ALBUM);
    await outside("next");
    arrive.amber();
    await settle();
    expect(shown().uri).toBe(PLACEHOLDER);
    arrive.basalt();
    await settle();
    expect(shown().textSync()).toMatch(/art\/basalt$/);
    slow.mockRestore();
  });

  test.each([
    ["signing out", signOut],
    ["clearing the queue", queueCommands.clearQueue],
  ])("is cleared by %s", async (_, leave) => {
    await playAlbum(ALBUM);
    leave();
    await pass(1);
    expect(phone.lockScreen).toBeNull();
    expect(phone.playlist).toMatchObject({ playing: false, isReleased: true });
    expect(order()).toEqual([]);
  });
});

describe("a pause from outside", () => {
  test("by unplugged headphones is never undone", async () => {
    await playAlbum(ALBUM);
    await outside("pause");
    queueCommands.toggleShuffle();
    commands.addToQueue(["amber"]);
    await outside("next");
    await outside("previous");
    await outside("previous");
    await pass(40);
    expectPaused();
  });

  test.each([true, false])(
    "by a call ends as the system decides (resume: %s)",
    async (mayResume) => {
      await playAlbum(ALBUM);
      await outside("interrupt");
      await pass(20);
      expectPaused();
      await outside("endInterruption", { mayResume });
      if (mayResume) expectPlaying("amber");
      else expectPaused();
    },
  );

  if (!isIos) {
    test("by a dismissed notification stays, and Play works again", async () => {
      await playAlbum(ALBUM);
      await outside("seekTo", 20);
      await outside("dismissNotification");
      await pass(10);
      expectPaused();
      commands.togglePlayback();
      await pass(1);
      expectPlaying("amber");
      expect(phone.playlist.time).toBeCloseTo(21, 0);
      expect(phone.playlists[0].isReleased).toBe(true);
    });
  }
});

describe("Play all versions", () => {
  const expectMix = (number, atSec, volume) => {
    expectPlaying(`mix${number}`);
    expect(Math.abs(phone.playlist.time - atSec)).toBeLessThan(1.5);
    expect(phone.playlist.volume).toBeCloseTo(volume, 2);
  };

  beforeEach(async () => {
    [-14, -8, -11].forEach((integratedLufs, at) =>
      version(`mix${at + 1}`, {
        projectId: "song",
        number: at + 1,
        reference: { integratedLufs },
        durationSec: at === 2 ? 20 : TRACK_SEC,
      }),
    );
    phone.durations = { mix3: 20 };
    commands.playAllVersions("song");
    await pass(1);
    await outside("seekTo", 40);
  });

  test("skips keep the position and match loudness, from outside and in the app", async () => {
    await outside("next");
    expectMix(2, 40.5, 0.5);
    await outside("headsetPrevious");
    await pass(0.5);
    expectMix(1, 41, 1);
    queueCommands.skipForward();
    await pass(0.5);
    expectMix(2, 41.5, 0.5);
    queueCommands.skipBack();
    await pass(0.5);
    expectMix(1, 42, 1);
  });

  test("a shorter mix clamps the position", async () => {
    await outside("next");
    await outside("next");
    expectMix(3, 18, 0.71);
  });

  test("a mix that ends hands over at 0", async () => {
    await playOut();
    expectMix(2, 0.5, 0.5);
  });

  test("a seek to 0 in the app is not Previous, and ordinary play is at full volume", async () => {
    await outside("next");
    commands.seekTo(0);
    await pass(0.5);
    expectMix(2, 0, 0.5);
    await playAlbum(["mix2"]);
    expectMix(2, 0.5, 1);
  });
});
