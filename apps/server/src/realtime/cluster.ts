import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";

import type { Log } from "../adapters/log";
import type { Sockets } from "./rooms";

/** Shares rooms with every other server process on the same database. */
export function joinCluster(io: Sockets, pool: Pool, log: Log): void {
  let hasListened = false;

  // The adapter holds one connection, and asks for another when that one ends.
  // It neither hears the old one's error nor hands it back to the pool.
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    const { release } = client;
    let isReleased = false;
    client.release = () => {
      if (!isReleased) release(true);
      isReleased = true;
    };
    client.on("error", (err) => {
      log.warn({ err }, "The sockets lost their database connection");
      client.release();
    });
    // Events of the gap are lost: clients reconnect, are checked and refetch.
    if (hasListened) io.sockets.sockets.forEach(({ conn }) => conn.close());
    hasListened = true;
    return client;
  }

  io.adapter(
    createAdapter({ connect, query: pool.query.bind(pool) } as Pool, {
      errorHandler: (err) => log.warn({ err }, "A socket event was not shared"),
    }),
  );
}
