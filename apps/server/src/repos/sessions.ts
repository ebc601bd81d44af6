import type { Db } from "./schema";
import type { SessionRow } from "./tables/accounts";

export type SessionMatch = { id: string } | { tokenHash: string };

export function findSession(
  db: Db,
  match: SessionMatch,
): Promise<SessionRow | undefined> {
  return db
    .selectFrom("sessions")
    .selectAll()
    .where((session) => session.and(match))
    .executeTakeFirst();
}

export async function sessionIdsNewestFirst(
  db: Db,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom("sessions")
    .select("id")
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .execute();
  return rows.map(({ id }) => id);
}

export async function insertSession(
  db: Db,
  session: SessionRow,
): Promise<void> {
  await db.insertInto("sessions").values(session).execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom("sessions").where("id", "=", id).execute();
}
