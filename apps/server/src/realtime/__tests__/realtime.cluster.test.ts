import { expect, onTestFinished, test } from "vitest";

import { shareNewMix } from "@mixver/testkit/sharing";

import { useTestServer } from "../../__tests__/harness";
import { closeContext, openContext } from "../../openContext";
import { startServer } from "../../server";
import { connect } from "./sockets";

const first = useTestServer();

async function listeningBackends() {
  const { rows } = await first.ctx.pool.query(
    `select pid from pg_stat_activity
     where datname = current_database() and state = 'idle' and query like 'LISTEN%'`,
  );
  return rows.map(({ pid }) => pid);
}

test("sockets on another server hear comments and revocations, also after losing the database", async () => {
  const ctx = await openContext(first.ctx.settings);
  const second = await startServer(ctx);
  onTestFinished(() => second.stop().then(() => closeContext(ctx)));
  const owner = await first.signUp();
  const { link, listener } = await shareNewMix(owner);
  await expect.poll(listeningBackends).toHaveLength(2);

  // The longest event there can be, since JSON spells this character in six bytes.
  const [text, authorName, title] = [1000, 40, 120].map((length) =>
    "\u0001".repeat(length),
  );
  const [project] = (await owner.get("/projects")).items;
  await owner.patch(`/projects/${project.id}`, { title });
  const app = await connect(second.url, { token: owner.token });
  await listener.comment({ text, authorName });
  await expect
    .poll(() => app.heard)
    .toMatchObject([["comment:notice", { comment: { text } }]]);

  const lost = await listeningBackends();
  await first.ctx.pool.query(
    "select pg_terminate_backend(pid) from unnest($1::int[]) as pid",
    [lost],
  );
  // It may have missed events, so it is made to reconnect and refetch.
  expect(await app.ended).toBe("transport close");
  await expect
    .poll(async () =>
      (await listeningBackends()).filter((pid) => !lost.includes(pid)),
    )
    .toHaveLength(2);

  const page = await connect(second.url, { linkId: link.id });
  await listener.comment();
  await expect.poll(() => page.heard).toHaveLength(1);
  await owner.delete(`/links/${link.id}`);
  expect(await page.ended).toBe("io server disconnect");
});
