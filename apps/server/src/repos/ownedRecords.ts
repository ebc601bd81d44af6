import type { Kysely } from "kysely";

import type { Page } from "@mixver/contract/common";

import { keyPage, type PageRequest } from "./paging";
import type { Db, Tables } from "./schema";
import type { OwnedRow } from "./tables/releases";

type OwnedTable = "collections" | "releases" | "catalogItems";

// Kysely cannot resolve the columns of a table that is a type parameter, so
// the queries are typed by the columns that these tables share.
function shared(db: Db): Kysely<Record<OwnedTable, OwnedRow>> {
  return db as unknown as Kysely<Record<OwnedTable, OwnedRow>>;
}

export async function findOwned<Table extends OwnedTable>(
  db: Db,
  table: Table,
  ownerId: string,
  id: string,
): Promise<Tables[Table] | undefined> {
  const row = await shared(db)
    .selectFrom<OwnedTable>(table)
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .executeTakeFirst();
  return row as Tables[Table] | undefined;
}

export async function pageOfNewest<Table extends OwnedTable>(
  db: Db,
  table: Table,
  ownerId: string,
  request: PageRequest,
): Promise<Page<Tables[Table]>> {
  const page = await keyPage(
    shared(db)
      .selectFrom<OwnedTable>(table)
      .selectAll()
      .where("ownerId", "=", ownerId),
    request,
    { by: { createdAt: "createdAt", id: "id" }, direction: "desc" },
  );
  return page as Page<Tables[Table]>;
}

export async function insertOwned<Table extends OwnedTable>(
  db: Db,
  table: Table,
  row: OwnedRow & Partial<Tables[Table]>,
): Promise<void> {
  await shared(db)
    .insertInto<OwnedTable>(table)
    .values(row as OwnedRow)
    .execute();
}

/** Leaves alone each column whose change is undefined. */
export async function updateOwned<Table extends OwnedTable>(
  db: Db,
  table: Table,
  id: string,
  changes: Partial<Tables[Table]>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await shared(db)
    .updateTable<OwnedTable>(table)
    .set(changes as Partial<OwnedRow>)
    .where("id", "=", id)
    .execute();
}

/** Gives the id of the deleted row, if the account had it. */
export function deleteOwned(
  db: Db,
  table: OwnedTable,
  ownerId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return shared(db)
    .deleteFrom(table)
    .where("ownerId", "=", ownerId)
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirst();
}
