import type { Db } from "./schema";
import type { IdempotencyKeyRow } from "./tables/system";

export function findIdempotencyKey(
  db: Db,
  userId: string,
  keyHash: string,
): Promise<IdempotencyKeyRow | undefined> {
  return db
    .selectFrom("idempotencyKeys")
    .selectAll()
    .where("userId", "=", userId)
    .where("keyHash", "=", keyHash)
    .executeTakeFirst();
}

export async function insertIdempotencyKey(
  db: Db,
  row: IdempotencyKeyRow,
): Promise<void> {
  await db.insertInto("idempotencyKeys").values(row).execute();
}

export async function deleteIdempotencyKeysBefore(
  db: Db,
  time: string,
): Promise<void> {
  await db
    .deleteFrom("idempotencyKeys")
    .where("createdAt", "<", time)
    .execute();
}
