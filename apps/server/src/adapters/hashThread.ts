import { once } from "node:events";
import { MessageChannel, Worker } from "node:worker_threads";

const PROGRAM = `
  const { hash } = process.getBuiltinModule("node:crypto");
  const { parentPort } = process.getBuiltinModule("node:worker_threads");
  parentPort.on("message", ({ bytes, reply }) => {
    reply.postMessage(hash("sha256", bytes));
  });`;

let thread: Worker | undefined;

/**
 * Hashes shared memory on another thread, and gives hex. `subtle.digest` would
 * copy the bytes first, which costs this thread as much as hashing them.
 */
export async function sha256OffThread(
  bytes: Uint8Array<SharedArrayBuffer>,
): Promise<string> {
  thread ??= new Worker(PROGRAM, { eval: true, execArgv: [] });
  thread.unref();
  const { port1: answers, port2: reply } = new MessageChannel();
  thread.postMessage({ bytes, reply }, [reply]);
  const [digest] = (await once(answers, "message")) as [string];
  answers.close();
  return digest;
}
