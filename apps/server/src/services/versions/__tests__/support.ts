import { createHash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { vi } from "vitest";

import type { ErrorBody } from "@mixver/contract/common";
import type { Project } from "@mixver/contract/projects";
import {
  VERSION_LIMITS,
  type Version,
  type VersionPage,
} from "@mixver/contract/versions";
import type { Account, ApiClient } from "@mixver/testkit/client";
import { synthesizeWav } from "@mixver/testkit/wav";

import type { TestServer } from "../../../__tests__/harness";
import type { Context } from "../../../context";
import { findVersion } from "../../../repos/versions";

export const PART = VERSION_LIMITS.partBytes;

export function sha256(bytes: Uint8Array) {
  return createHash("sha256").update(bytes).digest("hex");
}

export function shortWav(frequency = 440) {
  return synthesizeWav({ seconds: 0.05, frequency });
}

/** A WAV of this many upload parts: a short clip, padded by a chunk of its own. */
export function wavOfParts(parts: number, seed = 1) {
  const clip = shortWav(100 + seed);
  const padding = Buffer.alloc((parts - 1) * PART + 8, `${seed} of a kind`);
  padding.write("JUNK");
  padding.writeUInt32LE(padding.length - 8, 4);
  const file = Buffer.concat([clip, padding]);
  file.writeUInt32LE(file.length - 8, 4);
  return file;
}

/** Spares the AAC encode that follows each upload, where it is not the subject. */
export function skipEncoding(ctx: Context) {
  return vi
    .spyOn(ctx.decoder, "writeDataSaverCopy")
    .mockImplementation((_source, target) => writeFile(target, "aac"));
}

/** A new account with one project. Earlier spies go, and encoding is skipped. */
export async function freshProject(server: TestServer) {
  vi.restoreAllMocks();
  skipEncoding(server.ctx);
  const me = await server.signUp();
  return { me, projectId: (await me.createProject()).id };
}

/** Short forms of the calls on whichever project the running test has. */
export function projectCalls(own: () => { me: Account; projectId: string }) {
  const path = () => `/projects/${own().projectId}`;
  return {
    upload: (file = shortWav(), name?: string) =>
      own().me.upload(own().projectId, file, name),
    choose: ({ id }: Version) =>
      outcome(own().me, "PATCH", path(), { currentVersionId: id }),
    list: (query = "") =>
      own().me.get<VersionPage>(`${path()}/versions${query}`),
    async destroy({ id }: Version) {
      await own().me.delete(`/versions/${id}`);
      await own().me.delete(`/versions/${id}?forever=true`);
    },
  };
}

export async function originalKeyOf(ctx: Context, { id }: Version) {
  return (await findVersion(ctx.db, { id }))!.originalKey!;
}

export function reread(client: ApiClient, { id }: Version) {
  return client.get<Version>(`/versions/${id}`);
}

export async function currentNumber(client: ApiClient, projectId: string) {
  const project = await client.get<Project>(`/projects/${projectId}`);
  return project.currentVersion?.number ?? null;
}

export async function downloadHash(client: ApiClient, version: Version) {
  return sha256(await client.get<Buffer>(version.downloadUrl!));
}

/** A call's status, with its error code if it has one: "409 part_conflict". */
export async function outcome(
  client: ApiClient,
  ...request: Parameters<ApiClient["send"]>
) {
  const { status, body } = await client.send<Partial<ErrorBody>>(...request);
  return [status, body.error?.code].filter(Boolean).join(" ");
}
