import { once } from "node:events";
import { request } from "node:http";
import { beforeEach, describe, expect, it, vi } from "vitest";

import type { UploadParts, Version } from "@mixver/contract/versions";
import type { Account } from "@mixver/testkit/client";

import { useTestServer } from "../../../__tests__/harness";
import {
  downloadHash,
  freshProject,
  outcome,
  PART,
  reread,
  sha256,
  shortWav,
  wavOfParts,
} from "../../versions/__tests__/support";

const server = useTestServer();
let me: Account;
let projectId: string;

beforeEach(async () => {
  ({ me, projectId } = await freshProject(server));
});

const partsOf = ({ id }: Version) =>
  me.get<UploadParts>(`/versions/${id}/parts`);
const post = ({ id }: Version, part: number, bytes: Buffer, headers = {}) =>
  outcome(me, "POST", `/versions/${id}/audio?part=${part}`, bytes, headers);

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
