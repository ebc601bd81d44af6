import type { Context } from "../context";
import { findPost } from "../repos/feedPosts";

/** A post's media URLs work until it is hidden or deleted. */
export async function postGrantStands(
  ctx: Context,
  grantId: string,
): Promise<boolean> {
  return (await findPost(ctx.db, { grantId }))?.hiddenAt === null;
}
