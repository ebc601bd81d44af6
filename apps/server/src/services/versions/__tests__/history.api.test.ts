import { beforeEach, describe, expect, it } from "vitest";

import type { Version } from "@mixver/contract/versions";
import type { Account } from "@mixver/testkit/client";

import { useTestServer } from "../../../__tests__/harness";
import { folderOf } from "../mediaKeys";
import {
  currentNumber,
  downloadHash,
  freshProject,
  originalKeyOf,
  outcome,
  PART,
  projectCalls,
  sha256,
  shortWav,
  wavOfParts,
} from "./support";

const server = useTestServer();
const wav = shortWav();
let me: Account;
let projectId: string;

beforeEach(async () => {
  ({ me, projectId } = await freshProject(server));
});

const { upload, choose, list, destroy } = projectCalls(() => ({
  me,
  projectId,
}));
const current = () => currentNumber(me, projectId);

describe("the current version", () => {
  it("stays, and plays, while the next is stalled at 40%", async () => {
    await upload();
    await upload();
    const third = await upload();
    const file = wavOfParts(3);
    const fourth = await me.startUpload(projectId, Buffer.alloc(2.5 * PART));
    await me.sendPart(fourth.id, file, 1, PART);
    await server.jobsDone();
    expect(await current()).toBe(3);
    expect(sha256(await me.get(third.audioUrl!))).toBe(sha256(wav));
    expect(await choose(fourth)).toBe("409 not_ready");
  });

  it("stays when an earlier number finishes later, or is played", async () => {
    const slow = await me.startUpload(projectId, wav);
    await upload();
    await me.get((await me.finishUpload(slow.id, wav)).audioUrl!);
    expect(await current()).toBe(2);
  });

  it("stays when chosen by hand during an upload, but not before one", async () => {
    const first = await upload();
    await upload();
    const third = await me.startUpload(projectId, wav);
    await choose(first);
    await me.finishUpload(third.id, wav);
    expect(await current()).toBe(1);
    await upload();
    expect(await current()).toBe(4);
  });

  it("cannot be a deleted version, or another project's", async () => {
    const first = await upload();
    await me.delete(`/versions/${first.id}`);
    const foreign = await me.upload((await me.createProject()).id, wav);
    expect([await choose(first), await choose(foreign)]).toEqual([
      "404 not_found",
      "404 not_found",
    ]);
    expect(await current()).toBeNull();
  });
});

describe("deleting", () => {
  it("keeps all for Restore but the links, and never reuses the number", async () => {
    await upload();
    const second = await upload();
    const path = `/versions/${second.id}`;
    await me.patch(path, { notes: "keep me" });
    const link = await me.post<{ id: string }>(`${path}/links`);
    await server.nobody.post(`/share/${link.id}/comments`, {
      authorName: "Sam",
      timeSec: 0,
      text: "Nice",
    });
    expect(await outcome(me, "DELETE", `${path}?forever=true`)).toBe(
      "409 not_deleted",
    );

    await me.delete(path);
    expect(await current()).toBe(1);
    expect((await me.send("GET", second.audioUrl!)).status).toBe(404);
    expect((await list("?deleted=true")).items).toMatchObject([
      { number: 2, audioUrl: null },
    ]);

    const restored = await me.post<Version>(`${path}/restore`);
    expect(restored).toMatchObject({
      number: 2,
      notes: "keep me",
      commentCount: 1,
      deletedAt: null,
    });
    expect(sha256(await me.get(restored.audioUrl!))).toBe(sha256(wav));
    expect((await server.nobody.send("GET", `/share/${link.id}`)).status).toBe(
      410,
    );
    expect(await current()).toBe(1);

    await destroy(second);
    const comments = await server.ctx.db
      .selectFrom("comments")
      .selectAll()
      .where("versionId", "=", second.id)
      .execute();
    expect(comments).toEqual([]);
    expect((await upload()).number).toBe(3);
  });

  it("leaves v1 whole when its twin v2 is destroyed", async () => {
    const [first, second] = [await upload(), await upload()];
    expect([first.sameAudioAs, second.sameAudioAs]).toEqual([null, 1]);
    const key = await originalKeyOf(server.ctx, second);
    await destroy(second);
    await server.jobsDone();
    expect((await server.mediaKeys()).join()).not.toContain(folderOf(key));
    expect((await me.send("GET", second.downloadUrl!)).status).toBe(404);
    expect(await downloadHash(me, first)).toBe(sha256(wav));
  });
});
