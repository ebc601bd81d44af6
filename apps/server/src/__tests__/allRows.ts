import { sql } from "kysely";

import type { Db } from "../repos/schema";

/** Every row of every table that the database says it has. */
export async function allRows(db: Db): Promise<Record<string, object[]>> {
  const tables = await db.introspection.getTables();
  const entries = [];
  for (const { name } of tables) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    entries.push([name, rows]);
  }
  return Object.fromEntries(entries);
}
