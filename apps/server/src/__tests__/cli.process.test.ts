import { once } from "node:events";
import { existsSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { afterAll, afterEach, expect, test } from "vitest";

import { ApiClient, signUp } from "@mixver/testkit/client";
import {
  CHECKOUT,
  removeScratchFolders,
  runMixver,
  scratchFolder,
  startServerProcess,
} from "@mixver/testkit/serverProcess";
import { synthesizeWav } from "@mixver/testkit/wav";

import { startMailServer } from "./mailServer";
import { rawRequest } from "./rawHttp";

const servers = [];
async function start(options) {
  servers.push(await startServerProcess(options));
  return servers.at(-1);
}
afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));
afterAll(removeScratchFolders);

async function expectOneLine(args, env, text) {
  const { code, output } = await runMixver(args, {
    env: { PORT: "0", DATA_DIR: scratchFolder(), ...env },
  });
  expect(output).toMatch(/^mixver: .+\n$/);
  expect(output).toContain(text);
  expect(code).toBe(1);
}

test("--help and --version answer, whatever the settings", async () => {
  const options = { env: { PORT: "wrong" } };
  const help = await runMixver(["--help", "--local"], options);
  expect([help.code, help.output]).toEqual([
    0,
    expect.stringContaining("backup DIR"),
  ]);
  const { version } = JSON.parse(readFileSync(join(CHECKOUT, "package.json")));
  expect(await runMixver(["--version"], options)).toEqual({
    code: 0,
    output: `${version}\n`,
  });
});

test.each([
  [["--lokal"], {}, "--lokal"],
  [["serve"], {}, '"serve" is not a command'],
  [["backup"], {}, "backup takes one folder"],
  [["verify"], {}, "There is no library"],
  [["move"], {}, "move needs DATABASE_URL"],
  [[], { PORT: "eighty" }, "PORT must be"],
])("%j with %j gets one line", expectOneLine);

test("so do an unusable data folder and a file that is no database", async () => {
  const folder = scratchFolder();
  const file = join(folder, "mixver.db");
  writeFileSync(file, "These are lyrics, not a database. ".repeat(10));
  await expectOneLine([], { DATA_DIR: join(file, "data") }, "Cannot write to");
  await expectOneLine([], { DATA_DIR: folder }, "Cannot open the database");
});

test("a start says where to go, and a second on its port says why not", async () => {
  const server = await start();
  await expect.poll(server.output).toContain(server.dataDir);
  expect(server.output()).toContain(`${server.url}/app`);
  expect(server.output()).toContain("000000");
  const { port } = new URL(server.url);
  await expectOneLine([], { PORT: port }, `Port ${port} is already in use`);
});

test("a library will not open without its media folder", async () => {
  const server = await start();
  const account = await signUp(server.url);
  await account.upload((await account.createProject()).id);
  await server.stop();
  const media = join(server.dataDir, "media");
  renameSync(media, `${media}-unmounted`);
  await expectOneLine([], { DATA_DIR: server.dataDir }, `${media} is missing`);
  expect(existsSync(media)).toBe(false);
});

test("without --local the code is in the log, and local tokens stop working", async () => {
  const local = await start();
  const account = await signUp(local.url);
  await local.stop();
  const server = await start({
    args: [],
    env: { DATA_DIR: local.dataDir, LOG_LEVEL: "error" },
  });
  const { email } = account.user;
  account.baseUrl = server.url;
  expect((await account.send("GET", "/me")).status).toBe(401);

  expect(await account.post("/auth/code", { email })).toEqual({
    delivery: "log",
  });
  await expect.poll(server.output).toMatch(/code is \d{6}/);
  const verify = (code) =>
    account.send("POST", "/auth/verify", { email, code });
  expect((await verify("000000")).status).toBe(401);
  const [, code] = /code is (\d{6})/.exec(server.output());
  expect((await verify(code)).body.user.id).toBe(account.user.id);
});

test("the fullest log holds no token, signed URL, link or mailed code", async () => {
  const mail = await startMailServer();
  const server = await start({ env: { ...mail.env, LOG_LEVEL: "debug" } });
  const nobody = new ApiClient(server.url);
  const email = "ana@example.com";
  await nobody.post("/auth/code", { email });
  const code = mail.lastCode();
  const { token } = await nobody.post("/auth/verify", { email, code });
  const account = new ApiClient(server.url, token);
  const version = await account.upload((await account.createProject()).id);
  const link = await account.post(`/versions/${version.id}/links`);
  await nobody.get(version.audioUrl);
  await nobody.get(`/share/${link.id}`);
  await nobody.send("GET", `${version.audioUrl}/nowhere`);
  await nobody.send("POST", "/auth/code", { email: "bounce@example.com" });
  await server.stop();
  await mail.stop();

  const log = server.output();
  expect(log).toContain("GET /media/:ticket/:name");
  expect(log).toContain("A request failed");
  for (const secret of [
    token,
    link.id,
    ...version.audioUrl.split("/").slice(2),
  ]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b|code is|p%40ss`));
});

test("Ctrl-C finishes a request in flight, and waits for no idle client", async () => {
  const server = await start();
  const account = await signUp(server.url);
  const { id } = await account.createProject();
  const long = Buffer.concat([synthesizeWav(), Buffer.alloc(24 * 2 ** 20)]);
  const { downloadUrl } = await account.upload(id, long);
  const pausedPlayer = await rawRequest(server.url, "GET", downloadUrl);
  const spareConnection = connect(new URL(server.url).port, "127.0.0.1");
  await once(spareConnection, "connect");

  const wav = synthesizeWav();
  const version = await account.startUpload(id, wav);
  const part = request(`${server.url}/versions/${version.id}/audio?part=1`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${account.token}`,
      "content-type": "application/octet-stream",
      expect: "100-continue",
    },
  });
  await once(part, "continue");

  const stopped = server.stop("SIGINT");
  await once(spareConnection.resume(), "close");
  const [answer] = await once(part.end(wav), "response");
  expect(answer.statusCode).toBe(204);
  expect(await stopped).toBe(0);
  expect(server.output()).not.toContain("still busy");
  pausedPlayer.destroy();

  account.baseUrl = (await start({ env: { DATA_DIR: server.dataDir } })).url;
  expect((await account.finishUpload(version.id, wav)).uploadStatus).toBe(
    "ready",
  );
});
