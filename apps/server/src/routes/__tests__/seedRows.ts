import { randomUUID } from "node:crypto";

/** Fills an account straight through the database, and gives the rows' ids. */
export async function seedRows(server, table, account, count, columns = {}) {
  const rows = Array.from({ length: count }, () => ({
    id: randomUUID(),
    ownerId: account.user.id,
    title: "Seeded",
    createdAt: "2020-01-01T00:00:00.000Z",
    ...(typeof columns === "function" ? columns() : columns),
  }));
  await server.ctx.db.insertInto(table).values(rows).execute();
  return rows.map(({ id }) => id);
}
