import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { beforeEach, describe, expect, it, vi } from "vitest";

import type { Page } from "@mixver/contract/common";
import type { UploadParts, Version } from "@mixver/contract/versions";
import type { Account } from "@mixver/testkit/client";
import { synthesizeWav } from "@mixver/testkit/wav";

import { useTestServer } from "../../../__tests__/harness";
import {
  currentNumber,
  downloadHash,
  outcome,
  PART,
  reread,
  sha256,
  shortWav,
  skipEncoding,
  wavOfParts,
} from "./support";

const server = useTestServer();
let me: Account;
let projectId: string;

beforeEach(async () => {
  vi.restoreAllMocks();
  skipEncoding(server.ctx);
  me = await server.signUp();
  projectId = (await me.createProject()).id;
});

const create = (fileName: string, sizeBytes: number) =>
  outcome(me, "POST", `/projects/${projectId}/versions`, {
    fileName,
    sizeBytes,
  });
const partsOf = ({ id }: Version) =>
  me.get<UploadParts>(`/versions/${id}/parts`);
const post = ({ id }: Version, part: number, bytes: Buffer, headers = {}) =>
  outcome(me, "POST", `/versions/${id}/audio?part=${part}`, bytes, headers);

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

describe("parts", () => {
  const file = wavOfParts(2);
  const rebounce = wavOfParts(2, 2);

  it("come in any order, and again, but never from two files", async () => {
    const version = await me.startUpload(projectId, file);
    const [head, tail] = [file.subarray(0, PART), file.subarray(PART)];
    expect(await post(version, 2, tail)).toBe("204");
    expect(await post(version, 2, tail)).toBe("204");
    expect(await post(version, 2, rebounce.subarray(PART))).toBe(
      "409 part_conflict",
    );
    expect(await partsOf(version)).toEqual({
      partSize: PART,
      missing: [1],
      received: [{ part: 2, sha256: sha256(tail) }],
    });

    const ready = await me.finishUpload(version.id, file);
    expect(await downloadHash(me, ready)).toBe(sha256(file));
    expect(await post(version, 1, head)).toBe("204");
    expect(await post(version, 2, rebounce.subarray(PART))).toBe(
      "409 part_conflict",
    );
    expect(
      await outcome(me, "POST", `/versions/${version.id}/retry`, {
        restart: true,
      }),
    ).toBe("409 already_ready");
    expect(await downloadHash(me, ready)).toBe(sha256(file));
  });

  it("lets one of two files win when both race for a part", async () => {
    const rivals = [shortWav(300), shortWav(301)];
    const version = await me.startUpload(projectId, rivals[0]!);
    const answers = await Promise.all(
      [0, 1, 0, 1].map((index) => post(version, 1, rivals[index]!)),
    );
    const winner = answers.indexOf("204");
    expect(answers.filter((answer) => answer === "204")).toHaveLength(2);
    expect(answers[winner + 2]).toBe("204");
    await server.jobsDone();
    expect(await downloadHash(me, await reread(me, version))).toBe(
      sha256(rivals[winner]!),
    );
  });

  it("refuses a wrong digest, length, number or type, and keeps nothing of it", async () => {
    const wav = shortWav();
    const version = await me.startUpload(projectId, wav);
    const digest = (value: string) => ({ "content-digest": value });
    expect(
      await post(version, 1, wav, digest(`sha-256=:${"A".repeat(43)}=:`)),
    ).toBe("422 digest_mismatch");
    expect(await post(version, 1, wav, digest("md5=:AA==:"))).toBe(
      "422 unprocessable",
    );
    expect(await post(version, 1, wav.subarray(1))).toBe("400 invalid");
    expect(await post(version, 1, Buffer.alloc(wav.length + 1))).toBe(
      "413 too_large",
    );
    expect(await post(version, 1, file)).toBe("413 too_large");
    expect(await post(version, 0, wav)).toBe("400 invalid");
    expect(await post(version, 2, wav)).toBe("400 invalid");
    expect(
      await outcome(me, "POST", `/versions/${version.id}/audio?part=1`, {}),
    ).toBe("415 unsupported_format");
    expect((await partsOf(version)).missing).toEqual([1]);
    expect((await me.finishUpload(version.id, wav)).sha256).toBe(sha256(wav));
  });

  it("goes on past connections that hang in the middle of a part", async () => {
    const wav = shortWav();
    const version = await me.startUpload(projectId, wav);
    const spooling = vi.spyOn(server.ctx.media, "withScratch");
    const hung = Array.from({ length: 5 }, () =>
      request(`${server.url}/versions/${version.id}/audio?part=1`, {
        method: "POST",
        headers: {
          authorization: `Bearer ${me.token}`,
          "content-type": "application/octet-stream",
          "content-length": wav.length,
        },
      }),
    );
    for (const connection of hung) connection.write(Buffer.alloc(100, 1));
    // They hold all of the memory, so the next parts have to wait on disk.
    await expect.poll(() => spooling.mock.calls.length).toBeGreaterThan(0);
    expect(await post(version, 1, file)).toBe("413 too_large");
    const ready = await me.finishUpload(version.id, wav);
    await Promise.all(
      hung.map((connection) => once(connection.destroy(), "error")),
    );
    expect(await downloadHash(me, ready)).toBe(sha256(wav));
  });

  it("starts again with another file under the same number", async () => {
    const version = await me.startUpload(projectId, file);
    await me.sendPart(version.id, file, 2, PART);
    const other = shortWav();
    const retry = { fileName: "other.wav", sizeBytes: other.length };
    const path = `/versions/${version.id}/retry`;
    expect(await outcome(me, "POST", path, retry)).toBe("409 part_conflict");
    await me.post(path);
    expect((await partsOf(version)).missing).toEqual([1]);
    await me.post(path, { ...retry, restart: true });
    expect((await partsOf(version)).received).toEqual([]);
    expect(await me.finishUpload(version.id, other)).toMatchObject({
      ...retry,
      number: 1,
      sha256: sha256(other),
    });
  });
});
