import type { Page } from "@mixver/contract/common";

import { keyPage, type PageRequest } from "./paging";
import type { Db } from "./schema";
import type { LinkRow } from "./tables/sharing";

/** A link that still stands, and what is shown around its version. */
export interface OpenLink {
  id: string;
  versionId: string;
  ownerId: string;
  projectId: string;
  title: string;
  artworkId: string | null;
  artistName: string;
}

function linksOf(db: Db, versionId: string) {
  return db
    .selectFrom("shareLinks")
    .selectAll()
    .where("versionId", "=", versionId);
}

export async function insertLink(db: Db, link: LinkRow): Promise<void> {
  await db.insertInto("shareLinks").values(link).execute();
}

export function findLink(
  db: Db,
  ownerId: string,
  id: string,
): Promise<LinkRow | undefined> {
  return db
    .selectFrom("shareLinks")
    .selectAll()
    .where("id", "=", id)
    .where("ownerId", "=", ownerId)
    .executeTakeFirst();
}

export function findOpenLink(
  db: Db,
  id: string,
): Promise<OpenLink | undefined> {
  return db
    .selectFrom("shareLinks")
    .innerJoin("versions", "versions.id", "shareLinks.versionId")
    .innerJoin("projects", "projects.id", "versions.projectId")
    .innerJoin("users", "users.id", "shareLinks.ownerId")
    .select([
      "shareLinks.id",
      "shareLinks.versionId",
      "shareLinks.ownerId",
      "versions.projectId",
      "projects.title",
      "projects.artworkId",
      "users.artistName",
    ])
    .where("shareLinks.id", "=", id)
    .where("shareLinks.revokedAt", "is", null)
    .where("versions.deletedAt", "is", null)
    .executeTakeFirst();
}

export function pageLinks(
  db: Db,
  versionId: string,
  page: PageRequest,
): Promise<Page<LinkRow>> {
  return keyPage(linksOf(db, versionId), page, {
    by: { createdAt: "createdAt", id: "id" },
    direction: "desc",
  });
}

export function listAllLinks(db: Db, versionId: string): Promise<LinkRow[]> {
  return linksOf(db, versionId).orderBy("createdAt").execute();
}

function revokeOpenLinks(db: Db, revokedAt: string) {
  return db
    .updateTable("shareLinks")
    .set({ revokedAt })
    .where("revokedAt", "is", null);
}

export async function markLinkRevoked(
  db: Db,
  id: string,
  now: string,
): Promise<void> {
  await revokeOpenLinks(db, now).where("id", "=", id).execute();
}

export async function revokeVersionLinks(
  db: Db,
  versionId: string,
  now: string,
): Promise<void> {
  await revokeOpenLinks(db, now).where("versionId", "=", versionId).execute();
}
