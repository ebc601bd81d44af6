import type { Page } from "@mixver/contract/common";
import type { Version } from "@mixver/contract/versions";

import { keyPage, type PageRequest } from "./paging";
import type { Db } from "./schema";
import type { CommentRow } from "./tables/sharing";

export interface NoticeRow extends CommentRow {
  projectId: string;
  projectTitle: string;
  versionNumber: number;
}

type CommentCounts = Pick<Version, "commentCount" | "unreadCommentCount">;

function inSongOrder(db: Db) {
  return db
    .selectFrom("comments")
    .selectAll()
    .orderBy("timeSec")
    .orderBy("createdAt")
    .orderBy("id");
}

function noticesOf(db: Db, ownerId: string) {
  return db
    .selectFrom("comments")
    .innerJoin("versions", "versions.id", "comments.versionId")
    .innerJoin("projects", "projects.id", "versions.projectId")
    .selectAll("comments")
    .select([
      "versions.projectId",
      "projects.title as projectTitle",
      "versions.number as versionNumber",
    ])
    .where("comments.ownerId", "=", ownerId);
}

export async function insertComment(db: Db, row: CommentRow): Promise<void> {
  await db.insertInto("comments").values(row).execute();
}

export function findNotice(
  db: Db,
  ownerId: string,
  id: string,
): Promise<NoticeRow | undefined> {
  return noticesOf(db, ownerId)
    .where("comments.id", "=", id)
    .executeTakeFirst();
}

export function pageUnreadNotices(
  db: Db,
  ownerId: string,
  page: PageRequest,
): Promise<Page<NoticeRow>> {
  const unread = noticesOf(db, ownerId)
    .where("comments.readAt", "is", null)
    .where("versions.deletedAt", "is", null);
  return keyPage(unread, page, {
    by: { createdAt: "comments.createdAt", id: "comments.id" },
    direction: "desc",
  });
}

export function pageComments(
  db: Db,
  versionId: string,
  page: PageRequest,
): Promise<Page<CommentRow>> {
  return keyPage(
    db.selectFrom("comments").selectAll().where("versionId", "=", versionId),
    page,
    {
      by: { timeSec: "timeSec", createdAt: "createdAt", id: "id" },
      direction: "asc",
    },
  );
}

export function listAllComments(
  db: Db,
  versionId: string,
): Promise<CommentRow[]> {
  return inSongOrder(db).where("versionId", "=", versionId).execute();
}

export function listLinkComments(
  db: Db,
  linkId: string,
): Promise<CommentRow[]> {
  return inSongOrder(db).where("shareLinkId", "=", linkId).execute();
}

/** Versions without comments are left out. */
export async function countComments(
  db: Db,
  versionIds: string[],
): Promise<Map<string, CommentCounts>> {
  if (versionIds.length === 0) return new Map();
  const rows = await db
    .selectFrom("comments")
    .select(({ fn }) => [
      "versionId",
      fn.countAll<number>().as("total"),
      fn.count<number>("readAt").as("read"),
    ])
    .where("versionId", "in", versionIds)
    .groupBy("versionId")
    .execute();
  return new Map(
    rows.map(({ versionId, total, read }) => [
      versionId,
      { commentCount: total, unreadCommentCount: total - read },
    ]),
  );
}

export async function markCommentsRead(
  db: Db,
  ownerId: string,
  ids: string[],
  readAt: string,
): Promise<void> {
  await db
    .updateTable("comments")
    .set({ readAt })
    .where("ownerId", "=", ownerId)
    .where("id", "in", ids)
    .where("readAt", "is", null)
    .execute();
}

export function deleteCommentRow(
  db: Db,
  ownerId: string,
  id: string,
): Promise<CommentRow | undefined> {
  return db
    .deleteFrom("comments")
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
}
