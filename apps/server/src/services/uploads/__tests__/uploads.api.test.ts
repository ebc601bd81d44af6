import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";

import type { Page } from "@mixver/contract/common";
import type { Version } from "@mixver/contract/versions";
import type { Account } from "@mixver/testkit/client";
import { synthesizeWav } from "@mixver/testkit/wav";

import { useTestServer } from "../../../__tests__/harness";
import {
  currentNumber,
  freshProject,
  outcome,
  PART,
  sha256,
  shortWav,
} from "../../versions/__tests__/support";

const server = useTestServer();
let me: Account;
let projectId: string;

beforeEach(async () => {
  ({ me, projectId } = await freshProject(server));
});

const create = (fileName: string, sizeBytes: number) =>
  outcome(me, "POST", `/projects/${projectId}/versions`, {
    fileName,
    sizeBytes,
  });

describe("taking a number", () => {
  it("numbers and labels uploads in order, whatever they are called", async () => {
    const file = synthesizeWav({
      seconds: 2,
      bitDepth: 24,
      sampleRate: 48_000,
    });
    await me.upload(projectId, shortWav(), "Song_v7.wav");
    const second = await me.upload(projectId, file, "Song_v3 FINAL.mp3");
    expect(second).toMatchObject({
      number: 2,
      label: "Mix 2",
      stage: "Mix",
      uploadStatus: "ready",
      format: "wav",
      durationSec: 2,
      sampleRate: 48_000,
      channels: 2,
      bitDepth: 24,
      sizeBytes: file.length,
      sha256: sha256(file),
      sameAudioAs: null,
      loudness: null,
      previous: { number: 1, durationSec: 0.05 },
    });
    expect(second.reference?.peakDbfs).toBeCloseTo(-12.04, 1);
    expect(second.reference?.integratedLufs).toBeCloseTo(-12.7, 0);
    expect(await currentNumber(me, projectId)).toBe(2);
    const { peaks } = await me.get<{ peaks: number[] }>(
      `/versions/${second.id}/waveform`,
    );
    expect(Math.max(...peaks)).toBeCloseTo(64, -1);
    expect(Math.max(...second.overview!)).toBe(Math.max(...peaks));
  });

  it("takes no number for a refusal", async () => {
    expect(await create("big.wav", 314_572_801)).toBe("413 too_large");
    expect(await create("song.ogg", 10)).toBe("415 unsupported_format");
    expect(await create("wav", 10)).toBe("415 unsupported_format");
    expect(await create("song.wav", -1)).toBe("400 invalid");
    expect(await create(`${"n".repeat(252)}.wav`, 10)).toBe("400 invalid");
    expect((await me.upload(projectId, shortWav())).number).toBe(1);

    expect(await create("big.wav", 314_572_800)).toBe("201");
    expect(await create(`${"夜".repeat(251)}.wav`, 10)).toBe("201");
    for (const name of [
      "a.WAVE",
      "a.Bwf",
      "a.AIF",
      "a.aifc",
      "a.M4A",
      "a.Flac ",
    ]) {
      expect(await create(name, 10)).toBe("201");
    }
  });

  it("keeps the number for a replayed request, and leaves no stray file", async () => {
    const file = shortWav();
    const headers = { "idempotency-key": randomUUID() };
    const body = { fileName: "a.wav", sizeBytes: file.length };
    const [first, ...replays] = await Promise.all(
      [1, 2, 3].map(() =>
        me.call<Version>(
          "POST",
          `/projects/${projectId}/versions`,
          body,
          headers,
        ),
      ),
    );
    expect(replays.map(({ id }) => id)).toEqual([first!.id, first!.id]);
    expect((await me.finishUpload(first!.id, file)).number).toBe(1);
    await server.jobsDone();
    const keys = (await server.mediaKeys()).filter(
      (key) => key.startsWith(me.user.id) && key.includes("original"),
    );
    expect(keys).toHaveLength(1);
  });

  it("gives 50 parallel uploads 50 consecutive numbers", async () => {
    const files = Array.from({ length: 50 }, (_, index) =>
      shortWav(200 + index),
    );
    const started = await Promise.all(
      files.map((file) => me.startUpload(projectId, file)),
    );
    await Promise.all(
      started.map(({ id }, index) => me.sendPart(id, files[index]!, 1, PART)),
    );
    await server.jobsDone();
    const { items } = await me.get<Page<Version>>(
      `/projects/${projectId}/versions`,
    );
    expect(items.map(({ number }) => number)).toEqual(
      files.map((_, index) => 50 - index),
    );
    expect(
      started.map(({ id }) => items.find((item) => item.id === id)?.sha256),
    ).toEqual(files.map(sha256));
    expect(await currentNumber(me, projectId)).toBe(50);
  });
});
