import { beforeEach, expect, it } from "vitest";

import type { Version } from "@mixver/contract/versions";
import type { Account } from "@mixver/testkit/client";

import { useTestServer } from "../../../__tests__/harness";
import { outcome, shortWav } from "./support";

const server = useTestServer();
let me: Account;
let path: string;

beforeEach(async () => {
  me = await server.signUp();
  const { id } = await me.startUpload(
    (await me.createProject()).id,
    shortWav(),
  );
  path = `/versions/${id}`;
});

const edit = (patch: object) => me.patch<Version>(path, patch);
const attempt = (patch: object) => outcome(me, "PATCH", path, patch);

it("changes only the fields that were sent", async () => {
  await Promise.all([
    edit({ label: " Rough\n" }),
    edit({ stage: "Released" }),
    edit({ notes: " a\r\nb " }),
    edit({ changeLog: "vox up" }),
  ]);
  expect(await edit({ stage: "Master", number: 9, sha256: "0" })).toMatchObject(
    {
      label: "Rough",
      stage: "Master",
      notes: " a\r\nb ",
      changeLog: "vox up",
      number: 1,
      sha256: null,
    },
  );
  expect((await edit({ label: "  " })).label).toBe("Mix 1");
});

it("holds each field to its limit", async () => {
  for (const [field, max] of Object.entries({
    label: 60,
    notes: 5000,
    changeLog: 5000,
  })) {
    expect(await attempt({ [field]: "🎧".repeat(max) })).toBe("200");
    expect(await attempt({ [field]: "x".repeat(max + 1) })).toBe("400 invalid");
  }
  expect(await attempt({ stage: "Demo" })).toBe("400 invalid");
});

it("keeps two devices' full-length texts, once, and lets them be trimmed", async () => {
  const [laptop, phone] = ["l".repeat(5000), "p".repeat(5000)];
  const patches = [laptop, phone, phone, laptop].map((text) => ({
    notes: text,
    baseNotes: "",
    changeLog: text,
    baseChangeLog: "",
  }));
  await Promise.all(patches.map(edit));
  const { notes, changeLog } = await me.get<Version>(path);
  expect([notes.split(laptop).length, notes.split(phone).length]).toEqual([
    2, 2,
  ]);
  expect(changeLog).toBe(notes);

  expect(await attempt({ notes: `${notes}!`, baseNotes: notes })).toBe(
    "400 invalid",
  );
  expect((await edit({ notes: notes.slice(1), baseNotes: notes })).notes).toBe(
    notes.slice(1),
  );
});

it("refuses a merge past its own limit, and keeps what is stored", async () => {
  const texts = [..."abcde"].map((letter) => letter.repeat(5000));
  for (const notes of texts.slice(0, 4)) await edit({ notes, baseNotes: "" });
  const { notes } = await me.get<Version>(path);
  const room = 25_000 - notes.length - (notes.length - 20_000) / 3;
  expect(await attempt({ notes: "e".repeat(room + 1), baseNotes: "" })).toBe(
    "409 limit_reached",
  );
  expect((await me.get<Version>(path)).notes).toBe(notes);
  expect(
    (await edit({ notes: "e".repeat(room), baseNotes: "" })).notes,
  ).toHaveLength(25_000);
});
