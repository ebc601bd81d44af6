import type { Db } from "./schema";

export type ProjectListTable = "collectionProjects" | "releaseProjects";

/** Gives each collection or release its projects' ids, in order. */
export async function withProjectIds<List extends { id: string }>(
  db: Db,
  table: ProjectListTable,
  lists: List[],
): Promise<(List & { projectIds: string[] })[]> {
  if (lists.length === 0) return [];
  const byId = new Map(
    lists.map((list) => [list.id, { ...list, projectIds: [] as string[] }]),
  );
  const rows = await db
    .selectFrom(table)
    .select(["listId", "projectId"])
    .where("listId", "in", [...byId.keys()])
    .orderBy("position")
    .execute();
  for (const { listId, projectId } of rows) {
    byId.get(listId)!.projectIds.push(projectId);
  }
  return [...byId.values()];
}

/** Those of `projectIds` that the account has, in the order given. */
export async function keepOwnProjects(
  db: Db,
  ownerId: string,
  projectIds: string[],
): Promise<string[]> {
  if (projectIds.length === 0) return [];
  const rows = await db
    .selectFrom("projects")
    .select("id")
    .where("ownerId", "=", ownerId)
    .where("id", "in", projectIds)
    .execute();
  const own = new Set(rows.map(({ id }) => id));
  return projectIds.filter((id) => own.has(id));
}

export async function replaceProjectList(
  db: Db,
  table: ProjectListTable,
  listId: string,
  projectIds: string[],
): Promise<void> {
  await db.deleteFrom(table).where("listId", "=", listId).execute();
  if (projectIds.length === 0) return;
  await db
    .insertInto(table)
    .values(
      projectIds.map((projectId, position) => ({
        listId,
        projectId,
        position,
      })),
    )
    .execute();
}
