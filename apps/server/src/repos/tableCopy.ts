import { sql } from "kysely";

import { countRows } from "./counts";
import type { Db, Tables } from "./schema";
import type { UploadRow } from "./tables/versions";

/** With the widest table, still far below PostgreSQL's 65,535 parameters. */
const BATCH_ROWS = 500;

type Table = keyof Tables;

/** SQLite's tables, each after those that it refers to. */
async function parentsFirst(sqlite: Db): Promise<Table[]> {
  const { rows } = await sql<{ name: Table; parent: Table | null }>`
    select tables.name, keys."table" as parent
    from sqlite_schema as tables
    left join pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and tables.name not like 'sqlite%'
      and tables.name <> 'schema_migrations'`.execute(sqlite);
  const seen = new Set<Table>();
  const ordered: Table[] = [];
  function visit(table: Table): void {
    if (seen.has(table)) return;
    seen.add(table);
    for (const { name, parent } of rows) {
      if (name === table && parent) visit(parent);
    }
    ordered.push(table);
  }
  for (const { name } of rows) visit(name);
  return ordered;
}

async function copyTable(sqlite: Db, target: Db, table: Table): Promise<void> {
  for (let after = 0; ;) {
    const { rows } = await sql<{ rowid: number }>`
      select rowid as rowid, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${BATCH_ROWS}`.execute(
      sqlite,
    );
    const last = rows.at(-1);
    if (!last) return;
    after = last.rowid;
    const values = rows.map(({ rowid, ...columns }) => columns);
    await target.insertInto(table).values(values).execute();
  }
}

/** Replaces every row of the target with SQLite's, and gives how many. */
export async function copyAllTables(sqlite: Db, target: Db): Promise<number> {
  let total = 0;
  for (const table of await parentsFirst(sqlite)) {
    await target.deleteFrom(table).execute();
    await copyTable(sqlite, target, table);
    const copied = await countRows(target, table, {});
    if (copied !== (await countRows(sqlite, table, {}))) {
      throw new Error(`Not every row of ${table} was copied`);
    }
    total += copied;
  }
  return total;
}

/** The only rows that name something which belongs to one kind of store. */
export function allUploads(db: Db): Promise<UploadRow[]> {
  return db.selectFrom("uploads").selectAll().execute();
}
