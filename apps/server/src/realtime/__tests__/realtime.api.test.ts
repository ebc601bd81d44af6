import { beforeAll, describe, expect, test } from "vitest";

import { SOCKET_LIMITS, SOCKET_REFUSED } from "@mixver/contract/events";
import { shareNewMix, shareVersion } from "@mixver/testkit/sharing";
import { synthesizeWav } from "@mixver/testkit/wav";

import { useTestServer } from "../../__tests__/harness";
import { skipEncoding } from "../../services/versions/__tests__/support";
import { connect } from "./sockets";

const PUT_OUT = "io server disconnect";
const server = useTestServer();
beforeAll(() => void skipEncoding(server.ctx));

async function sharedMix() {
  const owner = await server.signUp();
  const shared = await shareNewMix(owner);
  const app = await connect(server.url, { token: owner.token });
  const page = await connect(server.url, { linkId: shared.link.id });
  return { owner, app, page, ...shared };
}

describe("a new comment", () => {
  test("reaches the version's room, the owner's room and its own link's listeners", async () => {
    const { owner, version, listener, app, page } = await sharedMix();
    const elsewhere = await connect(
      server.url,
      { token: owner.token },
      { transports: ["polling"] },
    );
    const other = await shareVersion(owner, version);
    const otherPage = await connect(server.url, { linkId: other.link.id });
    expect(await app.join(version.id)).toBe(true);

    const { body: shared } = await listener.comment();
    const [comment] = (await owner.get(`/versions/${version.id}/comments`))
      .items;
    const notice = [
      "comment:notice",
      {
        comment,
        projectId: version.projectId,
        projectTitle: "Night Drive",
        versionNumber: 1,
      },
    ];
    await expect.poll(() => app.heard).toHaveLength(2);
    expect(app.heard).toContainEqual(["comment:new", comment]);
    expect(app.heard).toContainEqual(notice);
    await expect.poll(() => elsewhere.heard).toEqual([notice]);
    await expect.poll(() => page.heard).toEqual([["comment:new", shared]]);

    await owner.delete(`/comments/${comment.id}`);
    await expect
      .poll(() => page.heard[1])
      .toEqual(["comment:deleted", { id: comment.id }]);
    await expect
      .poll(() => elsewhere.heard[1])
      .toEqual(["comment:deleted", { id: comment.id, versionId: version.id }]);
    await otherPage.settled();
    expect(otherPage.heard).toEqual([]);
  });

  test("of the owner's reaches no listener, stranger or socket that has left", async () => {
    const { owner, version, app, page } = await sharedMix();
    const { token } = await server.signUp();
    const stranger = await connect(server.url, { token });
    expect(await stranger.join(version.id)).toBe(false);
    expect(await page.join(version.id)).toBe(false);
    for (const room of [
      `user:${owner.user.id}`,
      null,
      { id: 1 },
      "version:\0",
    ]) {
      expect(await stranger.socket.emitWithAck("join", room)).toBe(false);
    }
    app.socket.emit("join", `version:${version.id}`);
    app.socket.emit("leave", `version:${version.id}`);
    app.socket.emit("leave", `user:${owner.user.id}`);
    await app.settled();

    await owner.post(`/versions/${version.id}/comments`, {
      timeSec: 0,
      text: "Private",
    });
    await expect
      .poll(() => app.heard.map(([name]) => name))
      .toEqual(["comment:notice"]);
    await Promise.all([stranger.settled(), page.settled()]);
    expect([...stranger.heard, ...page.heard]).toEqual([]);
  });
});

describe("admission", () => {
  test.each([{}, { token: "wrong" }, { token: 7 }, { linkId: "unknown" }])(
    "%j is refused",
    (auth) => expect(connect(server.url, auth)).rejects.toThrow(SOCKET_REFUSED),
  );

  test("a token from the local code is refused through a proxy", async () => {
    const { token } = await server.signUp();
    const extraHeaders = { "x-forwarded-for": "203.0.113.7" };
    await expect(
      connect(server.url, { token }, { extraHeaders }),
    ).rejects.toThrow(SOCKET_REFUSED);
  });

  test.each([
    ["link is revoked", ({ link }) => `/links/${link.id}`],
    ["version is deleted", ({ version }) => `/versions/${version.id}`],
    ["project is deleted", ({ version }) => `/projects/${version.projectId}`],
  ])("a listener is put out when the %s", async (_, target) => {
    const mix = await sharedMix();
    await mix.owner.delete(target(mix));
    expect(await mix.page.ended).toBe(PUT_OUT);
    await expect(connect(server.url, { linkId: mix.link.id })).rejects.toThrow(
      SOCKET_REFUSED,
    );
    await mix.app.settled();
    expect(mix.app.socket.connected).toBe(true);
  });

  test("signing out puts out that sign-in's sockets; deleting the account, all", async () => {
    const { owner, app, page } = await sharedMix();
    const phone = await server.signUp({ email: owner.user.email });
    const phoneApp = await connect(server.url, { token: phone.token });

    await owner.post("/auth/sign-out");
    expect(await app.ended).toBe(PUT_OUT);
    await Promise.all([phoneApp.settled(), page.settled()]);

    await phone.delete("/me");
    expect(await phoneApp.ended).toBe(PUT_OUT);
    expect(await page.ended).toBe(PUT_OUT);
  });
});

describe("limits", () => {
  test("a message may have 1 KiB", async () => {
    const { page } = await sharedMix();
    const { messageBytes } = SOCKET_LIMITS;
    expect(await page.join("v".repeat(messageBytes - 30))).toBe(false);
    page.socket.emit("join", "v".repeat(messageBytes));
    expect(await page.ended).toBe("transport close");
  });

  test("a socket may send 300 messages a minute", async () => {
    const { page } = await sharedMix();
    const flood = () =>
      Promise.all(
        Array.from({ length: SOCKET_LIMITS.messagesPerMinute }, page.settled),
      );
    await flood();
    server.clock.advance(60_000);
    await flood();
    page.socket.emit("anything");
    expect(await page.ended).toBe(PUT_OUT);
  });

  test("a socket may be in 50 version rooms", async () => {
    const { owner, version, app } = await sharedMix();
    const file = synthesizeWav();
    for (let room = 0; room < SOCKET_LIMITS.versionRooms; room++) {
      const { id } = await owner.startUpload(version.projectId, file);
      expect(await app.join(id)).toBe(true);
    }
    expect(await app.join(version.id)).toBe(false);
  });

  test("a link may have 1,000 sockets", async () => {
    const { link, page } = await sharedMix();
    const listen = () => connect(server.url, { linkId: link.id });
    for (let open = 1; open < SOCKET_LIMITS.sockets; open++) await listen();
    await expect(listen()).rejects.toThrow("full");
    await page.settled();
  });
});

test("a restart does not wait for a sleeping phone, and clients come back", async () => {
  const { owner, listener, app } = await sharedMix();
  app.socket.io.engine.transport.ws.pause();
  const { heard, socket } = await connect(
    server.url,
    { token: owner.token },
    { reconnection: true, reconnectionDelay: 20 },
  );
  const back = new Promise((resolve) => socket.once("connect", resolve));

  await server.restart();
  await back;
  await listener.comment();
  await expect.poll(() => heard).toHaveLength(1);
  app.socket.io.engine.transport.ws?.terminate();
}, 25_000);
