import { createHmac, timingSafeEqual } from "node:crypto";

import type { Context } from "../context";

const SIGNATURE_LENGTH = 32;

/** The purpose keeps a signature made for one thing from passing for another. */
export function sign(ctx: Context, purpose: string, text: string): string {
  return createHmac("sha256", ctx.signingKey)
    .update(`${purpose}\n${text}`)
    .digest("base64url")
    .slice(0, SIGNATURE_LENGTH);
}

export function isSigned(
  ctx: Context,
  purpose: string,
  text: string,
  signature: string,
): boolean {
  const expected = Buffer.from(sign(ctx, purpose, text));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
