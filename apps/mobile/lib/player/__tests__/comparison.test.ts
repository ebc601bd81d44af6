import { useComparisonStore } from "@/stores/comparisonStore";
import { togglePlayback } from "../commands";
import { Comparison } from "../comparison";
import { versionTrack } from "../track";
import {
  expectPlaying,
  order,
  pass,
  playAlbum,
  version,
} from "./support/listener";
import { phone } from "./support/phone";

let comparison;
const state = useComparisonStore.getState;
const heard = () => phone.players.filter((one) => one.playing && !one.muted);

function expectHeard(id, atSec, volume = expect.any(Number)) {
  expect(heard()).toMatchObject([
    {
      uri: expect.stringContaining(id),
      currentTime: expect.closeTo(atSec, 0),
      volume,
    },
  ]);
}

beforeEach(async () => {
  await playAlbum(["amber"]);
  phone.durations = { short: 30 };
  const reference = (integratedLufs) => ({ reference: { integratedLufs } });
  comparison = new Comparison({
    a: versionTrack(version("long", reference(-8))),
    b: versionTrack(version("short", { ...reference(-14), durationSec: 30 })),
  });
  await pass(0.25);
  comparison.toggle();
  await pass(2);
});

afterEach(() => comparison.close());

test("a switch needs no seek, and only the louder mix is turned down", () => {
  expectHeard("long", 2, expect.closeTo(0.5, 2));
  comparison.switchTo("b");
  expectHeard("short", 2, 1);
  expect(phone.lockScreen.metadata.title).toBe("v1 · short");
  comparison.setMatchLoudness(false);
  comparison.switchTo("a");
  expectHeard("long", 2, 1);
});

test("the muted mix is brought back in step", async () => {
  phone.players[1].currentTime -= 0.2;
  await pass(1);
  expect(phone.players[1].currentTime).toBeCloseTo(
    phone.players[0].currentTime,
    2,
  );
});

test("a shorter file clamps the position, and switching back goes on from the place", async () => {
  comparison.seekTo(45);
  await pass(1);
  comparison.switchTo("b");
  await pass(5);
  expect([comparison.positionSec, heard(), state().isPlaying]).toEqual([
    30,
    [],
    false,
  ]);
  comparison.switchTo("a");
  await pass(1);
  expectHeard("long", 47);
});

test("a section loops, also one that ends with the file", async () => {
  for (const [startSec, endSec] of [
    [10, 14],
    [56, 60],
  ]) {
    comparison.setLoop({ startSec, endSec });
    await pass(9);
    expectHeard("long", startSec + 1);
  }
});

test("the system's pause, seek and play reach both files", async () => {
  comparison.switchTo("b");
  const lead = phone.lockScreen.owner;
  lead.pause();
  await pass(1);
  expect([heard(), state().isPlaying]).toEqual([[], false]);
  await lead.seekTo(20);
  lead.play();
  await pass(2);
  expectHeard("short", 22);
});

test("a file that fails says so, and Play tries again at the same place", async () => {
  phone.isOnline = false;
  await pass(1);
  expect(state()).toMatchObject({ failed: true, isPlaying: false });
  phone.isOnline = true;
  comparison.toggle();
  await pass(1.25);
  expect(state().failed).toBe(false);
  expectHeard("long", 3);
});

test("the queue rests meanwhile, and the two never sound together", async () => {
  expect([phone.playlist.playing, order()]).toEqual([false, ["amber"]]);
  togglePlayback();
  await pass(1);
  expect(heard()).toEqual([]);
  expectPlaying("amber");
});
