import { describe, expect, it } from "vitest";

import { eachMilestone, MILESTONES } from "@mixver/contract/releases";

import { useTestServer } from "../../__tests__/harness";

const server = useTestServer();

async function newRelease(fields = {}) {
  const account = await server.signUp();
  const release = await account.post("/releases", {
    title: "Tides",
    ...fields,
  });
  const url = `/releases/${release.id}`;
  return { account, release, url, edit: (patch) => account.patch(url, patch) };
}

describe("a release", () => {
  it("is planned with no ticks, in progress with any, and released only when told", async () => {
    const { release, edit } = await newRelease();
    expect(release).toMatchObject({
      status: "planned",
      milestones: eachMilestone(() => false),
    });
    const statusAfter = async (patch) => (await edit(patch)).status;

    expect(await statusAfter({ milestones: { press: true } })).toBe(
      "in_progress",
    );
    expect(await statusAfter({ milestones: eachMilestone(() => true) })).toBe(
      "in_progress",
    );
    expect(await statusAfter({ status: "released" })).toBe("released");
    expect(await statusAfter({ milestones: eachMilestone(() => false) })).toBe(
      "released",
    );
    expect(await statusAfter({ status: "in_progress" })).toBe("planned");
  });

  it("keeps ticks that arrive apart and at once, across a restart", async () => {
    const { account, url, edit } = await newRelease();
    const ticked = MILESTONES.slice(0, 3);
    await Promise.all(
      ticked.map((name) => edit({ milestones: { [name]: true } })),
    );
    await server.restart();
    expect((await account.get(url)).milestones).toEqual(
      eachMilestone((name) => ticked.includes(name)),
    );
  });

  it("reads its dates and UPC as typed, and clears a blank one", async () => {
    const { release, edit } = await newRelease({
      targetDate: "1 April 2027",
      releaseDate: "2027-04-02T23:30:00-08:00",
      upc: "0 36000 29145 2",
    });
    expect(release).toMatchObject({
      targetDate: "2027-04-01",
      releaseDate: "2027-04-02",
      upc: "036000291452",
    });
    expect(await edit({ targetDate: " " })).toEqual({
      ...release,
      targetDate: null,
    });
  });

  it("refuses a bad edit whole, naming each field", async () => {
    const { account, release, url } = await newRelease();
    const { status, body } = await account.send("PATCH", url, {
      title: "Changed",
      targetDate: "01/04/2027",
      upc: "12345678901",
      milestones: { mixing: "soon" },
      status: "done",
    });
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields).sort()).toEqual([
      "milestones.mixing",
      "status",
      "targetDate",
      "upc",
    ]);
    expect(await account.get(url)).toEqual(release);
  });

  it.each([
    [null, 400],
    [[true], 400],
    ["all", 400],
    [{ constructor: true }, 200],
  ])("is unchanged by milestones of %j", async (milestones, status) => {
    const { account, release, url } = await newRelease();
    expect((await account.send("PATCH", url, { milestones })).status).toBe(
      status,
    );
    expect(await account.get(url)).toEqual(release);
  });
});
