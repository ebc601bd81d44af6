import type { Server, ServerResponse } from "node:http";
import type { Socket } from "node:net";

import type { Log } from "./adapters/log";

const SWEEP_MS = 25;
const STALLED_AFTER_MS = 2000;
const LONGEST_WAIT_MS = 25_000;

/**
 * Gives a function that runs `close` while it lets requests in flight finish.
 * Left alone, a server would also wait for browsers' spare connections, and for
 * a paused player that holds its response open and reads nothing.
 */
export function drainable(
  server: Server,
  log: Log,
): (close: () => Promise<void>) => Promise<void> {
  const connections = new Map<Socket, ServerResponse | undefined>();
  server.on("connection", (socket: Socket) => {
    connections.set(socket, undefined);
    socket.once("close", () => connections.delete(socket));
  });
  server.on("request", ({ socket }, response) => {
    connections.set(socket, response);
  });

  function sweep(): void {
    for (const [socket, response] of connections) {
      if (!response || response.writableFinished) {
        socket.destroySoon();
      } else if (response.headersSent && socket.timeout !== STALLED_AFTER_MS) {
        socket.setTimeout(STALLED_AFTER_MS, () => socket.destroy());
      }
    }
  }

  return async (close) => {
    const sweeper = setInterval(sweep, SWEEP_MS);
    const deadline = setTimeout(() => {
      log.warn(`Closing ${connections.size} connections that are still busy`);
      for (const socket of connections.keys()) socket.destroy();
    }, LONGEST_WAIT_MS);
    try {
      await close();
    } finally {
      clearInterval(sweeper);
      clearTimeout(deadline);
    }
  };
}
