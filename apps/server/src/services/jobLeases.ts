import type { Context } from "../context";
import { newId } from "../ids";
import {
  claimJob,
  clearLeases,
  dueJobs,
  dueKinds,
  insertJobUnlessPresent,
  releaseJob,
  updateLeasedJob,
  type LeasedJob,
} from "../repos/jobs";

export type { LeasedJob };

/** How long a killed process's job waits before another takes it over. */
export const LEASE_MS = 10_000;

export async function prepareJobs(
  ctx: Context,
  recurringKinds: string[],
): Promise<void> {
  // One server uses an embedded database, so its leases died with the last run.
  if (!ctx.pool) await clearLeases(ctx.db);
  for (const kind of recurringKinds) {
    await insertJobUnlessPresent(ctx.db, {
      kind,
      subject: "",
      requestId: newId(),
      runAt: ctx.clock.iso(),
    });
  }
}

export function kindsWithWork(ctx: Context): Promise<string[]> {
  return dueKinds(ctx.db, ctx.clock.iso());
}

/** Leases the job that has waited longest, other than those `running` here. */
export async function leaseNextJob(
  ctx: Context,
  kind: string,
  running: string[],
): Promise<LeasedJob | undefined> {
  for (;;) {
    const due = await dueJobs(
      ctx.db,
      kind,
      ctx.clock.iso(),
      running.length + 1,
    );
    const next = due.find(({ subject }) => !running.includes(subject));
    if (!next) return undefined;
    const job = await claimJob(ctx.db, next, newId(), ctx.clock.iso(LEASE_MS));
    if (job) return job;
  }
}

/** False when the lease ran out and another process took the job. */
export function renewLease(ctx: Context, job: LeasedJob): Promise<boolean> {
  return updateLeasedJob(ctx.db, job, { leasedUntil: ctx.clock.iso(LEASE_MS) });
}

export function finishJob(ctx: Context, job: LeasedJob): Promise<void> {
  return releaseJob(ctx.db, job, null);
}

export function postponeJob(
  ctx: Context,
  job: LeasedJob,
  delayMs: number,
  attempts: number,
): Promise<void> {
  return releaseJob(ctx.db, job, { runAt: ctx.clock.iso(delayMs), attempts });
}
