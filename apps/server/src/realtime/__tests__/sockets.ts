import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

/** A client that records what it hears, and why it was disconnected. */
export async function connect(url, auth, options = {}) {
  const socket = io(url, {
    auth,
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.disconnect());
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  const ended = new Promise((resolve) => socket.once("disconnect", resolve));
  await new Promise((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", reject);
  });
  return {
    socket,
    heard,
    ended,
    join: (versionId) => socket.emitWithAck("join", `version:${versionId}`),
    /** A round trip, after which all that was sent before has been heard. */
    settled: () => socket.emitWithAck("join", ""),
  };
}
