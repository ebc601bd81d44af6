import { PostgresAdapter, sql, type Kysely } from "kysely";

function isPostgres<Tables>(db: Kysely<Tables>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/**
 * Makes other transactions that ask for this lock wait until this one ends.
 * SQLite needs nothing: it runs one write transaction at a time.
 */
export async function holdLock<Tables>(
  transaction: Kysely<Tables>,
  lockId: string,
): Promise<void> {
  if (isPostgres(transaction)) {
    // The timeout frees the lock of a machine that has dropped off the network.
    await sql`
      select set_config('idle_in_transaction_session_timeout', '60s', true),
        pg_advisory_xact_lock(hashtextextended(${lockId}, 0))`.execute(
      transaction,
    );
  }
}
