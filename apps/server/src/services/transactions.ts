import { holdLock } from "../adapters/database/locks";
import type { Context } from "../context";
import type { Events } from "../events";

/**
 * Runs `work` in one transaction, or as part of the one that `ctx` is in.
 * Transactions with the same `lockId` (as a rule, the owner's user id) run one
 * at a time, across processes. Events wait for the commit.
 *
 * Inside, use only `tx`, and wait for no file or network: on SQLite every
 * other query waits for the transaction.
 */
export async function transact<Result>(
  ctx: Context,
  lockId: string,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) {
    await holdLock(ctx.db, lockId);
    return work(ctx);
  }
  const announcements: (() => void)[] = [];
  const events: Events = {
    ...ctx.events,
    emit(name, payload) {
      announcements.push(() => ctx.events.emit(name, payload));
    },
  };
  const result = await ctx.db
    .transaction()
    .execute((db) => transact({ ...ctx, db, events }, lockId, work));
  for (const announce of announcements) announce();
  return result;
}
