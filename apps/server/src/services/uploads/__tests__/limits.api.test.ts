import { sql } from "kysely";
import { beforeEach, expect, it } from "vitest";

import { VERSION_LIMITS, type Version } from "@mixver/contract/versions";
import type { Account } from "@mixver/testkit/client";

import { useTestServer } from "../../../__tests__/harness";
import { updateProject } from "../../../repos/projects";
import { shortWav } from "../../versions/__tests__/support";

const server = useTestServer();
const wav = shortWav();
let me: Account;
let first: Version;

beforeEach(async () => {
  me = await server.signUp();
  first = await me.startUpload((await me.createProject()).id, wav);
});

/** Brings the account to one version short of `total`. */
async function fillTo(total: number) {
  await sql`
    with recursive counter (n) as (
      select 2 union all select n + 1 from counter where n < ${sql.lit(total - 1)}
    )
    insert into versions (id, project_id, owner_id, media_id, number, label, stage,
      notes, change_log, file_name, size_bytes, search_text, upload_status, created_at)
    select id || n, project_id, owner_id, media_id || n, -n, label, stage,
      '', '', file_name, size_bytes, '', upload_status, created_at
    from counter, versions where id = ${first.id}`.execute(server.ctx.db);
}

async function expectRoomForOne(message: RegExp) {
  await me.startUpload(first.projectId, wav);
  await expect(me.startUpload(first.projectId, wav)).rejects.toThrow(message);
}

it("stops a project's numbers at the limit", async () => {
  await updateProject(server.ctx.db, first.projectId, {
    nextVersionNumber: VERSION_LIMITS.numbersPerProject,
  });
  await expectRoomForOne(/409.*up to number 5000/);
});

it("limits an account's versions", async () => {
  await fillTo(VERSION_LIMITS.perAccount);
  await expectRoomForOne(/409.*50,000 versions/);
});

it("limits an account's unfinished uploads", async () => {
  await fillTo(VERSION_LIMITS.openUploadsPerAccount);
  await sql`
    insert into uploads (id, version_id, media_key, store_upload_id, active_at)
    select id, id, '', '', created_at from versions
    where project_id = ${first.projectId} and number < 0`.execute(
    server.ctx.db,
  );
  await expectRoomForOne(/409.*500 unfinished uploads/);
});
