import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";

import { MAX_LISTED_PROJECTS } from "@mixver/contract/projectList";

import { useTestServer } from "../../__tests__/harness";
import { seedRows } from "./seedRows";

const server = useTestServer();

const projectColumns = () => ({
  storageId: randomUUID(),
  nextVersionNumber: 1,
  searchText: "",
  updatedAt: "2020-01-01T00:00:00.000Z",
});

describe.each(["/collections", "/releases"])("the projects of %s", (path) => {
  async function listOf(listed, total = listed + 1) {
    const account = await server.signUp();
    const ids = await seedRows(
      server,
      "projects",
      account,
      total,
      projectColumns,
    );
    const { id } = await account.post(path, {
      title: "Tides",
      type: "album",
      projectIds: ids.slice(0, listed),
    });
    return { account, ids, url: `${path}/${id}` };
  }

  it("keep the order given, each once, and outlive the list", async () => {
    const {
      account,
      ids: [a, b, c],
      url,
    } = await listOf(2);
    expect((await account.get(url)).projectIds).toEqual([a, b]);
    await account.patch(url, { projectIds: [c, a, c] });
    await account.patch(url, { title: "Renamed" });
    expect((await account.get(path)).items[0].projectIds).toEqual([c, a]);

    await account.delete(url);
    expect((await account.get("/projects")).items).toHaveLength(3);
  });

  it("lose a deleted project, and a late edit that names it loses nothing else", async () => {
    const {
      account,
      ids: [a, b, c],
      url,
    } = await listOf(2);
    await account.delete(`/projects/${a}`);
    expect((await account.get(url)).projectIds).toEqual([b]);
    expect(
      await account.patch(url, { title: "Late", projectIds: [c, a, b] }),
    ).toMatchObject({
      title: "Late",
      projectIds: [c, b],
    });
  });

  it("never include another account's", async () => {
    const {
      account,
      ids: [own],
      url,
    } = await listOf(0);
    const foreign = await (await server.signUp()).createProject();
    const { projectIds } = await account.patch(url, {
      projectIds: [foreign.id, own],
    });
    expect(projectIds).toEqual([own]);
  });

  it("keep both devices' edits", async () => {
    const {
      account,
      ids: [a, b, c, d],
      url,
    } = await listOf(2, 4);
    const baseProjectIds = [a, b];
    await Promise.all([
      account.patch(url, { baseProjectIds, projectIds: [b, c] }),
      account.patch(url, { baseProjectIds, projectIds: [a, b, d] }),
    ]);
    expect((await account.get(url)).projectIds.sort()).toEqual(
      [b, c, d].sort(),
    );
  });

  it("have a limit, however it is reached", async () => {
    const { account, ids, url } = await listOf(MAX_LISTED_PROJECTS);
    const statusOf = async (edit) =>
      (await account.send("PATCH", url, edit)).status;
    expect(await statusOf({ projectIds: ids })).toBe(400);
    expect(
      await statusOf({ baseProjectIds: [], projectIds: ids.slice(-1) }),
    ).toBe(409);
    expect((await account.get(url)).projectIds).toEqual(ids.slice(0, -1));
  });
});
