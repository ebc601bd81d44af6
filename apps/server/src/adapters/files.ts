import { open } from "node:fs/promises";

import { errorCode } from "../errors";

const NO_SUCH_FILE = ["ENOENT", "ENOTDIR", "ENAMETOOLONG"];

/** Null when the call fails because there is no such file. */
export async function unlessMissing<Result>(
  call: Promise<Result>,
): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (NO_SUCH_FILE.includes(errorCode(error) ?? "")) return null;
    throw error;
  }
}

async function sync(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function syncFile(path: string): Promise<void> {
  return sync(path, "r+");
}

/** Makes the names in a folder durable. Windows cannot open a folder. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform !== "win32") await sync(path, "r");
}
