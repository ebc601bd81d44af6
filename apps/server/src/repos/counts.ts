import { sql, type Selectable } from "kysely";

import type { Db, Tables } from "./schema";

export type RowMatch<Table extends keyof Tables> = Partial<
  Selectable<Tables[Table]>
>;

export async function countRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  match: RowMatch<Table>,
): Promise<number> {
  const conditions = Object.entries(match).map(([column, value]) =>
    value === null
      ? sql`${sql.ref(column)} is null`
      : sql`${sql.ref(column)} = ${value}`,
  );
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from ${sql.table(table)}
    where ${sql.join([sql`1 = 1`, ...conditions], sql` and `)}`.execute(db);
  return rows[0]?.count ?? 0;
}
