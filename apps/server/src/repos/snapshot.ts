import { sql } from "kysely";

import type { Db } from "./schema";

/** Writes SQLite's state at one moment to a new file, while others go on. */
export async function writeSnapshot(db: Db, path: string): Promise<void> {
  await sql`vacuum into ${path}`.execute(db);
}
