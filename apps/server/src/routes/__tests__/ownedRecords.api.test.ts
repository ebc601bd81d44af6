import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";

import { CATALOG_LIMITS } from "@mixver/contract/catalog";
import { COLLECTION_LIMITS } from "@mixver/contract/collections";
import { RELEASE_LIMITS } from "@mixver/contract/releases";

import { useTestServer } from "../../__tests__/harness";
import { seedRows } from "./seedRows";

const server = useTestServer();

describe.each([
  ["/collections", "collections", COLLECTION_LIMITS, { type: "ep" }],
  ["/releases", "releases", RELEASE_LIMITS, {}],
  ["/catalog", "catalogItems", CATALOG_LIMITS, {}],
])("%s", (path, table, limits, required) => {
  const draft = (title, more = {}) => ({ title, ...required, ...more });

  it("creates under the client's id, once, then renames and deletes", async () => {
    const account = await server.signUp();
    const id = randomUUID();
    const create = (key) =>
      account.send("POST", path, draft(" Night\nDrive ", { id }), {
        "idempotency-key": key,
      });
    const first = await create("a");
    expect(first).toMatchObject({
      status: 201,
      body: { id, ownerId: account.user.id, title: "Night Drive" },
    });
    expect((await create("a")).body).toEqual(first.body);
    expect((await create("b")).status).toBe(409);
    expect(await account.patch(`${path}/${id}`, {})).toEqual(first.body);

    const title = `<b>'); DROP TABLE users;--`;
    await account.patch(`${path}/${id}`, { title, ownerId: "someone" });
    expect(await account.get(path)).toEqual({
      items: [{ ...first.body, title }],
      nextCursor: null,
    });

    expect((await account.send("DELETE", `${path}/${id}`)).status).toBe(204);
    expect((await account.send("GET", `${path}/${id}`)).status).toBe(404);
  });

  it("hides a record from every other account", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const record = await owner.post(path, draft("Mine"));
    const url = `${path}/${record.id}`;
    for (const [method, body] of [
      ["GET"],
      ["PATCH", { title: "X" }],
      ["DELETE"],
    ]) {
      expect((await other.send(method, url, body)).status).toBe(404);
    }
    expect((await other.get(path)).items).toEqual([]);
    expect(await owner.get(url)).toEqual(record);
  });

  it("needs a title, up to its length", async () => {
    const account = await server.signUp();
    const statusOf = async (title) =>
      (await account.send("POST", path, draft(title))).status;
    expect(await statusOf("🎸".repeat(limits.title))).toBe(201);
    for (const title of ["a".repeat(limits.title + 1), "  ", null, undefined]) {
      expect(await statusOf(title)).toBe(400);
    }
  });

  it("fills up to the account's limit, and pages through it all", async () => {
    const account = await server.signUp();
    await seedRows(server, table, account, limits.perAccount - 1, required);
    const answers = await Promise.all(
      ["Last", "Over"].map((title) => account.send("POST", path, draft(title))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);

    const ids = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await account.get(`${path}?limit=200&cursor=${cursor}`);
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(ids).toHaveLength(limits.perAccount);
    expect(new Set(ids).size).toBe(limits.perAccount);
  });
});
