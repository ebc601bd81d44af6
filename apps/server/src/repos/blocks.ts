import { sql, type Expression, type SqlBool } from "kysely";

import type { Page } from "@mixver/contract/common";
import type { BlockedUser } from "@mixver/contract/feed";

import { keyPage, type PageRequest } from "./paging";
import type { Db } from "./schema";
import type { BlockRow } from "./tables/feed";

/** True for a post or comment that is neither hidden nor by a blocked user. */
export function shownTo(
  viewerId: string,
  table: "feedPosts" | "feedComments",
): Expression<SqlBool> {
  return sql`${sql.ref(`${table}.hiddenAt`)} is null and not exists (
    select 1 from blocks
    where blocks.user_id = ${viewerId}
      and blocks.blocked_id = ${sql.ref(`${table}.ownerId`)})`;
}

export async function listBlockedIds(
  db: Db,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("blocks")
    .select("blockedId")
    .where("userId", "=", userId)
    .execute();
  return rows.map(({ blockedId }) => blockedId);
}

export function pageBlockedUsers(
  db: Db,
  userId: string,
  page: PageRequest,
): Promise<Page<BlockedUser & { createdAt: string }>> {
  const blocked = db
    .selectFrom("blocks")
    .innerJoin("users", "users.id", "blocks.blockedId")
    .select(["users.id", "artistName as name", "blocks.createdAt"])
    .where("blocks.userId", "=", userId);
  return keyPage(blocked, page, {
    by: { createdAt: "blocks.createdAt", id: "users.id" },
    direction: "desc",
  });
}

export async function insertBlock(db: Db, block: BlockRow): Promise<void> {
  await db.insertInto("blocks").values(block).execute();
}

export async function deleteBlock(
  db: Db,
  userId: string,
  blockedId: string,
): Promise<void> {
  await db
    .deleteFrom("blocks")
    .where((block) => block.and({ userId, blockedId }))
    .execute();
}
