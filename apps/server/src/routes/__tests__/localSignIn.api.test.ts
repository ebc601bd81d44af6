import { expect, test } from "vitest";

import { ACCOUNT_LIMITS, CODE_LIMITS } from "@mixver/contract/account";
import { ApiClient } from "@mixver/testkit/client";

import { allRows } from "../../__tests__/allRows";
import { useTestServer } from "../../__tests__/harness";
import { plainPicture } from "../../__tests__/pictures";
import { rawRequest } from "../../__tests__/rawHttp";

const DEV_ORIGIN = "http://localhost:8081";
const server = useTestServer({ env: { CORS_ORIGINS: DEV_ORIGIN } });

const verify = (email) =>
  server.nobody.post("/auth/verify", { email, code: "000000" });

async function statusOf(...request) {
  const response = await rawRequest(server.url, ...request);
  return response.resume().statusCode;
}

test("the first sign-in makes the account, whatever the address's case", async () => {
  const sent = await server.nobody.post("/auth/code", {
    email: "ana@example.com",
  });
  expect(sent).toEqual({ delivery: "local" });
  const [first, second] = await Promise.all([
    verify(" Ana@Example.COM\n"),
    verify("ana@example.com"),
  ]);
  expect(first.user).toMatchObject({
    email: "ana@example.com",
    displayName: "",
    artAllowanceUsed: 0,
    blockedUserIds: [],
  });
  expect(second.user.id).toBe(first.user.id);
  expect(JSON.stringify(await allRows(server.ctx.db))).not.toContain(
    first.token,
  );
});

test("any other code is wrong", async () => {
  const { status, body } = await server.nobody.send("POST", "/auth/verify", {
    email: "ana@example.com",
    code: "000001",
  });
  expect([status, body.error.code]).toEqual([401, "wrong_code"]);
});

test.each([
  [200, { host: "localhost:4000", origin: "http://localhost:4000" }],
  [200, { host: "[::1]:4000" }],
  [200, { origin: DEV_ORIGIN }],
  [401, { host: "rebound.example.com", origin: "http://rebound.example.com" }],
  [401, { host: "127.0.0.1.example.com" }],
  [401, { origin: "https://elsewhere.example.com" }],
  [401, { origin: "http://localhost:9999" }],
  [401, { origin: "null" }],
  [401, { "x-forwarded-for": "203.0.113.9" }],
  [401, { "x-forwarded-proto": "https" }],
  [401, { "x-real-ip": "203.0.113.9" }],
  [401, { forwarded: "for=203.0.113.9" }],
])("the local code and its token get %i with %j", async (status, headers) => {
  const account = await server.signUp();
  const { id } = await account.createProject();
  const picture = await plainPicture().png().toBuffer();
  const project = await account.call("PUT", `/projects/${id}/artwork`, picture);
  const signIn = { email: account.user.email, code: "000000" };
  const authorization = `Bearer ${account.token}`;

  expect(await statusOf("POST", "/auth/verify", headers, signIn)).toBe(status);
  expect(await statusOf("GET", "/me", { ...headers, authorization })).toBe(
    status,
  );
  expect(await statusOf("GET", project.artworkUrl, headers)).toBe(
    status === 200 ? 200 : 410,
  );
});

test("only a listed origin may read answers", async () => {
  const allowed = async (origin) => {
    const { headers } = await server.nobody.send("OPTIONS", "/me", undefined, {
      origin,
      "access-control-request-method": "PATCH",
    });
    return headers.get("access-control-allow-origin");
  };
  expect(await allowed(DEV_ORIGIN)).toBe(DEV_ORIGIN);
  expect(await allowed("https://elsewhere.example.com")).toBeNull();
});

test("signing out ends that token and no other", async () => {
  const phone = await server.signUp();
  const desk = await server.signUp({ email: phone.user.email });
  await phone.post("/auth/sign-out");
  expect((await phone.send("GET", "/me")).status).toBe(401);
  expect((await desk.send("GET", "/me")).status).toBe(200);
});

test("one sign-in past the limit ends the oldest", async () => {
  const signIn = () => verify("many@example.com");
  const oldest = new ApiClient(server.url, (await signIn()).token);
  server.clock.advance(1000);
  await Promise.all(Array.from({ length: ACCOUNT_LIMITS.signIns - 1 }, signIn));
  expect((await oldest.send("GET", "/me")).status).toBe(200);
  await signIn();
  expect((await oldest.send("GET", "/me")).status).toBe(401);
});

test("this computer may ask for codes for any number of addresses", async () => {
  for (let count = 0; count <= CODE_LIMITS.perAddressAnHour; count++) {
    const { status } = await server.nobody.send("POST", "/auth/code", {
      email: `user${count}@example.com`,
    });
    expect(status).toBe(200);
  }
});

test("a profile patch changes only what it may and what it names", async () => {
  const account = await server.signUp();
  const patched = await account.patch("/me", {
    artistName: "  Night\tSwim ",
    email: "other@example.com",
    artAllowanceUsed: -5,
  });
  expect(patched).toEqual({ ...account.user, artistName: "Night Swim" });
  expect(await account.patch("/me", {})).toEqual(patched);
});

test.each([
  ["PATCH", "/me", "displayName", ""],
  ["PATCH", "/me", "artistName", ""],
  ["POST", "/auth/code", "email", "@example.com"],
])("%s %s holds %s to its length", async (method, path, field, ending) => {
  const account = await server.signUp();
  const max = ACCOUNT_LIMITS[field];
  const send = (length) =>
    account.send(method, path, { [field]: ending.padStart(length, "a") });
  expect((await send(max)).status).toBe(200);
  expect((await send(max + 1)).body.error.fields[field]).toContain(`${max}`);
});
