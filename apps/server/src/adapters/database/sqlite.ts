import Database from "better-sqlite3";
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from "kysely";
import { LRUCache } from "lru-cache";

const BUSY_TIMEOUT_MS = 20_000;
const CACHED_STATEMENTS = 500;

/** Takes the write lock up front, so that another process waits and never fails. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

export function openSqlite(file: string): Dialect {
  const sqlite = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  sqlite.pragma("journal_mode = WAL");
  // WAL's default loses acknowledged writes in a power cut.
  sqlite.pragma("synchronous = FULL");
  // On macOS a plain fsync stops at the drive's cache.
  sqlite.pragma("fullfsync = ON");
  sqlite.pragma("foreign_keys = ON");

  const statements = new LRUCache<string, Database.Statement>({
    max: CACHED_STATEMENTS,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const config = {
    database: {
      prepare: (sql: string) => statements.memo(sql),
      close: () => sqlite.close(),
    },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
  });
}
