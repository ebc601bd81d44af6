import { PostgresDialect, type Dialect } from "kysely";
import pg from "pg";

import type { Log } from "../log";

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 20_000;

export function openPostgres(
  url: string,
  log: Log,
): { dialect: Dialect; pool: pg.Pool } {
  // Sizes, counts and their sums all fit a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A database restart raises an error on every connection, idle or in use.
  // Unheard, it would end the process; the pool replaces them by itself.
  pool.on("connect", (client) =>
    client.on("error", (err) =>
      log.warn({ err }, "A database connection was lost"),
    ),
  );
  pool.on("error", (err) => log.debug({ err }, "Dropped an idle connection"));
  return { dialect: new PostgresDialect({ pool }), pool };
}
