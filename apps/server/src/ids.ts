import { createHash, randomBytes } from "node:crypto";

/** Lower case only, so that it can name a file on any file system. */
export function newId(): string {
  return randomBytes(12).toString("hex");
}

export function hashText(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}
