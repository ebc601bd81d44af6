import type { Db } from "./schema";
import type { JobRow } from "./tables/system";

type JobRequest = Pick<JobRow, "kind" | "subject" | "requestId" | "runAt">;
export type LeasedJob = JobRow & { leaseId: string };

export async function upsertJob(db: Db, job: JobRequest): Promise<void> {
  const fresh = { requestId: job.requestId, runAt: job.runAt, attempts: 0 };
  await db
    .insertInto("jobs")
    .values({ ...job, ...fresh })
    .onConflict((conflict) =>
      conflict.columns(["kind", "subject"]).doUpdateSet(fresh),
    )
    .execute();
}

export async function insertJobUnlessPresent(
  db: Db,
  job: JobRequest,
): Promise<void> {
  await db
    .insertInto("jobs")
    .values({ ...job, attempts: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function unleased(db: Db, now: string) {
  return db
    .selectFrom("jobs")
    .where("runAt", "<=", now)
    .where((job) =>
      job.or([job("leasedUntil", "is", null), job("leasedUntil", "<=", now)]),
    );
}

export async function dueKinds(db: Db, now: string): Promise<string[]> {
  const rows = await unleased(db, now).select("kind").distinct().execute();
  return rows.map(({ kind }) => kind);
}

export function dueJobs(
  db: Db,
  kind: string,
  now: string,
  limit: number,
): Promise<JobRow[]> {
  return unleased(db, now)
    .selectAll()
    .where("kind", "=", kind)
    .orderBy("runAt")
    .limit(limit)
    .execute();
}

/** Succeeds for one process only: the row must still be as it was seen. */
export async function claimJob(
  db: Db,
  seen: JobRow,
  leaseId: string,
  leasedUntil: string,
): Promise<LeasedJob | undefined> {
  const claimed = { leaseId, leasedUntil, attempts: seen.attempts + 1 };
  const { numUpdatedRows } = await db
    .updateTable("jobs")
    .set(claimed)
    .where((job) =>
      job.and({
        kind: seen.kind,
        subject: seen.subject,
        requestId: seen.requestId,
        runAt: seen.runAt,
        leasedUntil: seen.leasedUntil,
      }),
    )
    .executeTakeFirst();
  return numUpdatedRows > 0 ? { ...seen, ...claimed } : undefined;
}

/** False when another process has taken the job over. */
export async function updateLeasedJob(
  db: Db,
  { kind, subject, leaseId }: LeasedJob,
  change: Partial<JobRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("jobs")
    .set(change)
    .where((job) => job.and({ kind, subject, leaseId }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/**
 * Ends a run: deletes the job, or keeps it with `next`. A job that was asked
 * for again meanwhile stays as it was asked for.
 */
export async function releaseJob(
  db: Db,
  leased: LeasedJob,
  next: Pick<JobRow, "runAt" | "attempts"> | null,
): Promise<void> {
  const { kind, subject, leaseId, requestId } = leased;
  const thisRun = { kind, subject, leaseId, requestId };
  const unlease = { leaseId: null, leasedUntil: null };
  const settled = await (
    next
      ? db
          .updateTable("jobs")
          .set({ ...next, ...unlease })
          .where((job) => job.and(thisRun))
          .returning("kind")
      : db
          .deleteFrom("jobs")
          .where((job) => job.and(thisRun))
          .returning("kind")
  ).executeTakeFirst();
  if (!settled) await updateLeasedJob(db, leased, unlease);
}

export async function clearLeases(db: Db): Promise<void> {
  await db
    .updateTable("jobs")
    .set({ leaseId: null, leasedUntil: null })
    .where("leaseId", "is not", null)
    .execute();
}
