import { beforeAll, expect, test } from "vitest";

import { ApiClient } from "@mixver/testkit/client";

import { buildApp } from "../app";
import { allRows } from "./allRows";
import { fillAccount } from "./fullAccount";
import { useTestServer } from "./harness";
import { privateRoutes, PUBLIC_ROUTES, type Probe } from "./routeTable";

const server = useTestServer();
let owner;
let owned;
let probes: Record<string, Probe>;

beforeAll(async () => {
  owner = await server.signUp();
  owned = await fillAccount(owner, await server.signUp());
  probes = privateRoutes(owned, owner.user.id);
});

function send(
  client,
  route,
  { id = "unknown", query, body }: Partial<Probe> = {},
) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:\w+|\*/g, id);
  return client.send(method, query ? `${path}?${query}` : path, body);
}

async function storedState() {
  await server.jobsDone();
  const { jobs, rate_events, ...tables } = await allRows(server.ctx.db);
  const rows = Object.values(tables)
    .flat()
    .map((row) => JSON.stringify(row));
  return [...rows, ...(await server.mediaKeys())].sort();
}

test("the walk knows every route, and which are public", async () => {
  const app = buildApp(server.ctx);
  const found = { open: new Set(), guarded: new Set() };
  app.addHook("onRoute", ({ method, url, config }) => {
    for (const name of [method].flat()) {
      const route = `${name === "HEAD" ? "GET" : name} ${url}`;
      found[config?.public ? "open" : "guarded"].add(route);
    }
  });
  await app.ready();
  await app.close();
  expect([...found.open].sort()).toEqual(Object.keys(PUBLIC_ROUTES).sort());
  expect([...found.guarded].sort()).toEqual(Object.keys(probes).sort());
});

test("nobody gets into a private route, or far in a public one", async () => {
  const before = await storedState();
  const forger = new ApiClient(server.url, `${owner.token.slice(1)}A`);
  for (const [route, probe] of Object.entries(probes)) {
    for (const client of [server.nobody, forger]) {
      expect.soft((await send(client, route, probe)).status, route).toBe(401);
    }
  }
  // A page is 404 until it has been built.
  for (const [route, statuses] of Object.entries(PUBLIC_ROUTES)) {
    const { status } = await send(server.nobody, route);
    expect.soft(statuses, route).toContain(status);
  }
  expect(await storedState()).toEqual(before);
});

test("a second account sees and changes nothing of the first", async () => {
  const before = await storedState();
  const { post, postComment, ...secrets } = owned;
  const email = "second@example.com";
  let stranger = await server.signUp({ email });

  for (const [route, probe] of Object.entries(probes)) {
    const { status, body } = await send(stranger, route, probe);
    expect.soft(status, route).toBe(probe.status);
    for (const secret of [
      owner.user.email,
      ...Object.values(secrets).map(({ id }) => id),
    ]) {
      expect.soft(JSON.stringify(body), route).not.toContain(secret);
    }
    if (route === "POST /auth/sign-out")
      stranger = await server.signUp({ email });
  }
  expect(await storedState()).toEqual(before);
});

test("a project cannot be pointed at another account's version", async () => {
  const stranger = await server.signUp();
  const { id } = await stranger.createProject();
  const { status } = await stranger.send("PATCH", `/projects/${id}`, {
    currentVersionId: owned.version.id,
  });
  expect(status).toBe(404);
});
