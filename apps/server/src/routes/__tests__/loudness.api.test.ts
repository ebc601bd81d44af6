import { beforeAll, expect, it } from "vitest";

import { LOUDNESS_LIMITS } from "@mixver/contract/loudness";
import { synthesizeWav } from "@mixver/testkit/wav";

import { useTestServer } from "../../__tests__/harness";
import { DAY_MS } from "../../durations";
import { measureOverHttp } from "./measureOverHttp";

const server = useTestServer();
const silent = {
  integratedLufs: null,
  peakDbfs: null,
  measuredSec: 1,
  shortTerm: { stepSec: 0.1, lufs: [] },
};
let account;
let project;
let version;
const save = (body, id = version.id, client = account) =>
  client.send("PUT", `/versions/${id}/loudness`, body);

beforeAll(async () => {
  account = await server.signUp();
  project = await account.createProject();
  const file = synthesizeWav({
    seconds: 13,
    bitDepth: 24,
    frequency: 1000,
    amplitude: 0.01,
  });
  version = await account.upload(project.id, file);
});

it("serves the audio in ranges, and keeps the result and its curve on the version", async () => {
  const path = `/versions/${version.id}`;
  expect(await account.get(`${path}/loudness`)).toEqual({ check: null });
  const measurement = await measureOverHttp(account, version.id);
  expect(measurement).toMatchObject({
    integratedLufs: expect.closeTo(-40, 1),
    peakDbfs: expect.closeTo(-40, 2),
    measuredSec: 13,
  });
  expect((await server.mediaKeys()).join()).toContain("metering");

  await save(silent);
  const { check } = (await save(measurement)).body;
  const { integratedLufs, peakDbfs, measuredAt } = check;
  expect(check).toEqual({ ...measurement, measuredAt: expect.any(String) });
  expect(await account.get(`${path}/loudness`)).toEqual({ check });
  expect((await account.get(path)).loudness).toEqual({
    integratedLufs,
    peakDbfs,
    measuredAt,
  });

  expect((await server.mediaKeys()).join()).not.toContain("metering");
  expect(await measureOverHttp(account, version.id)).toEqual(measurement);
});

it("clears what a cancelled check left, within a day", async () => {
  await account.get(`/versions/${version.id}/metering`);
  server.clock.advance(DAY_MS);
  await server.jobsDone();
  const keys = (await server.mediaKeys()).join();
  expect(keys).not.toContain("metering");
  expect(keys).toContain("original");
});

it("refuses a result that is not one, or whose curve is too long", async () => {
  const curve = (points) => ({
    ...silent,
    shortTerm: { stepSec: 1, lufs: Array(points).fill(-14) },
  });
  expect((await save(curve(LOUDNESS_LIMITS.curvePoints))).status).toBe(200);
  for (const body of [
    curve(LOUDNESS_LIMITS.curvePoints + 1),
    {},
    { ...silent, peakDbfs: "loud" },
    { ...silent, shortTerm: { stepSec: 1, lufs: [null] } },
    { ...silent, shortTerm: "flat" },
  ]) {
    expect((await save(body)).status).toBe(400);
  }
});

it("is for the owner only, and for a ready version", async () => {
  const stranger = await server.signUp();
  for (const part of ["metering", "loudness"]) {
    const path = `/versions/${version.id}/${part}`;
    expect((await stranger.send("GET", path)).status).toBe(404);
    expect((await server.nobody.send("GET", path)).status).toBe(401);
  }
  expect((await save(silent, version.id, stranger)).status).toBe(404);

  const { id } = await account.startUpload(project.id, synthesizeWav());
  expect((await account.send("GET", `/versions/${id}/metering`)).status).toBe(
    409,
  );
  expect((await save(silent, id)).status).toBe(409);
});
