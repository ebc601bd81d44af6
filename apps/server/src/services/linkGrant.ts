import type { Context } from "../context";
import { findOpenLink } from "../repos/links";

export async function linkGrantStands(
  ctx: Context,
  linkId: string,
): Promise<boolean> {
  return (await findOpenLink(ctx.db, linkId)) !== undefined;
}
