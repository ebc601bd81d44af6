import type { ReportTarget } from "@mixver/contract/feed";

import type { Db } from "./schema";
import type { Contribution, ReportRow } from "./tables/feed";

const TABLES = { post: "feedPosts", comment: "feedComments" } as const;

export function findTarget(
  db: Db,
  { targetType, targetId }: ReportTarget,
): Promise<Contribution | undefined> {
  return db
    .selectFrom(TABLES[targetType])
    .select(["id", "ownerId", "createdAt", "hiddenAt"])
    .where("id", "=", targetId)
    .executeTakeFirst();
}

export async function hideTarget(
  db: Db,
  { targetType, targetId }: ReportTarget,
  hiddenAt: string,
): Promise<void> {
  await db
    .updateTable(TABLES[targetType])
    .set({ hiddenAt })
    .where("id", "=", targetId)
    .execute();
}

/** A user's second report on the same thing changes nothing. */
export async function insertReport(db: Db, report: ReportRow): Promise<void> {
  await db
    .insertInto("reports")
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
