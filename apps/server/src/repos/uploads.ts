import type { Db } from "./schema";
import type { UploadPartRow, UploadRow } from "./tables/versions";

export function findUpload(
  db: Db,
  by: { id: string } | { versionId: string },
): Promise<UploadRow | undefined> {
  return db
    .selectFrom("uploads")
    .selectAll()
    .where((eb) => eb.and(by))
    .executeTakeFirst();
}

export async function insertUpload(db: Db, row: UploadRow): Promise<void> {
  await db.insertInto("uploads").values(row).execute();
}

export async function updateUpload(
  db: Db,
  id: string,
  changes: Partial<UploadRow>,
): Promise<void> {
  await db.updateTable("uploads").set(changes).where("id", "=", id).execute();
}

export async function deleteUpload(db: Db, id: string): Promise<void> {
  await db.deleteFrom("uploads").where("id", "=", id).execute();
}

function selectOpen(db: Db) {
  return db
    .selectFrom("uploads")
    .innerJoin("versions", "versions.id", "uploads.versionId")
    .where("uploads.completedAt", "is", null);
}

export async function countOpenUploads(
  db: Db,
  ownerId: string,
): Promise<number> {
  const { count } = await selectOpen(db)
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where("versions.ownerId", "=", ownerId)
    .executeTakeFirstOrThrow();
  return count;
}

export function listOpenUploads(
  db: Db,
  idleSince: string,
): Promise<{ id: string }[]> {
  return selectOpen(db)
    .select("uploads.id")
    .where("uploads.activeAt", "<", idleSince)
    .execute();
}

export function listParts(db: Db, uploadId: string): Promise<UploadPartRow[]> {
  return db
    .selectFrom("uploadParts")
    .selectAll()
    .where("uploadId", "=", uploadId)
    .orderBy("part")
    .execute();
}

export function findPart(
  db: Db,
  uploadId: string,
  part: number,
): Promise<UploadPartRow | undefined> {
  return db
    .selectFrom("uploadParts")
    .selectAll()
    .where("uploadId", "=", uploadId)
    .where("part", "=", part)
    .executeTakeFirst();
}

export async function savePart(db: Db, row: UploadPartRow): Promise<void> {
  await db
    .insertInto("uploadParts")
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(["uploadId", "part"])
        .doUpdateSet({ receipt: row.receipt }),
    )
    .execute();
}
