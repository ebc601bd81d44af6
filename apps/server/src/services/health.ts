import type { Context } from "../context";
import { findServerValue } from "../repos/serverValues";

/** Rejects while the database cannot be read. */
export async function checkHealth(ctx: Context): Promise<void> {
  await findServerValue(ctx.db, "signing_key");
}
