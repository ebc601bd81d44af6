import { readdirSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { beforeEach, describe, expect, it, vi } from "vitest";

import type { Account } from "@mixver/testkit/client";
import { synthesizeWav } from "@mixver/testkit/wav";

import { useTestServer } from "../../../__tests__/harness";
import { plainPicture } from "../../../__tests__/pictures";
import { badAudio } from "../../../adapters/decoder/badAudio";
import { DAY_MS } from "../../../durations";
import { countRows } from "../../../repos/counts";
import { findProject } from "../../../repos/projects";
import { REMOVE_MEDIA_JOB } from "../../media/removal";
import {
  freshProject,
  outcome,
  PART,
  reread,
  shortWav,
  skipEncoding,
} from "../../versions/__tests__/support";

const server = useTestServer({ env: { LOG_LEVEL: "silent" } });
const needsCopy = synthesizeWav({ seconds: 0.05, bitDepth: 32 });
let me: Account;
let projectId: string;

beforeEach(async () => {
  ({ me, projectId } = await freshProject(server));
});

function removalsDone() {
  return vi.waitUntil(
    async () =>
      !(await countRows(server.ctx.db, "jobs", { kind: REMOVE_MEDIA_JOB })),
    { timeout: 30_000 },
  );
}

describe.each(["writePlaybackCopy", "writeDataSaverCopy"] as const)(
  "a deletion during %s",
  (step) => {
    it.each([
      ["project", "writes"],
      ["account", "writes"],
      ["project", "reads"],
    ])(
      "of the %s, before the decoder %s, leaves nothing and logs no error",
      async (deleted, next) => {
        const { ctx } = server;
        const project = await findProject(ctx.db, {
          ownerId: me.user.id,
          id: projectId,
        });
        const logged = vi.spyOn(ctx.log, "error");
        const work = vi
          .spyOn(ctx.decoder, step)
          .mockImplementation(async (source, target) => {
            await me.delete(
              deleted === "account" ? "/me" : `/projects/${projectId}`,
            );
            await removalsDone();
            await writeFile(
              target,
              next === "reads" ? await readFile(source) : "copy",
            );
          });
        const { id } = await me.startUpload(projectId, needsCopy);
        await me.sendPart(id, needsCopy, 1, PART);
        await server.jobsDone();

        expect(work).toHaveBeenCalledOnce();
        expect(logged).not.toHaveBeenCalled();
        const left = [
          await server.mediaKeys(),
          readdirSync(ctx.settings.dataDir, { recursive: true }),
        ];
        expect(left.join()).not.toContain(
          deleted === "account" ? me.user.id : project!.storageId,
        );
      },
    );
  },
);

it.each([
  ["put", "PUT", "artwork", () => plainPicture().png().toBuffer()],
  [
    "beginUpload",
    "POST",
    "versions",
    () => ({ fileName: "a.wav", sizeBytes: 9 }),
  ],
] as const)(
  "a %s into a project that has just gone is 404",
  async (write, method, path, body) => {
    vi.spyOn(server.ctx.media, write).mockImplementationOnce(async () => {
      await me.delete(`/projects/${projectId}`);
      throw new Error("ENOENT");
    });
    expect(
      await outcome(me, method, `/projects/${projectId}/${path}`, await body()),
    ).toBe("404 not_found");
  },
);

it("stops trying for an AAC copy that cannot be made, and plays on", async () => {
  const encode = skipEncoding(server.ctx).mockRejectedValue(
    badAudio("damaged"),
  );
  const version = await me.upload(projectId, shortWav());
  await server.jobsDone();
  server.clock.advance(DAY_MS);
  await server.jobsDone();
  expect(encode).toHaveBeenCalledOnce();
  expect(await reread(me, version)).toMatchObject({
    uploadStatus: "ready",
    dataSaverUrl: null,
  });
});
