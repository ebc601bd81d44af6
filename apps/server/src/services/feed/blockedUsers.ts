import type { Page } from "@mixver/contract/common";
import { FEED_LIMITS, type BlockedUser } from "@mixver/contract/feed";

import type { Context } from "../../context";
import { AppError } from "../../errors";
import {
  deleteBlock,
  insertBlock,
  listBlockedIds,
  pageBlockedUsers,
} from "../../repos/blocks";
import { countRows } from "../../repos/counts";
import type { PageRequest } from "../../repos/paging";
import { assertRoom } from "../limits";
import { transact } from "../transactions";

export function blockedUserIds(
  ctx: Context,
  userId: string,
): Promise<string[]> {
  return listBlockedIds(ctx.db, userId);
}

export function listBlockedUsers(
  ctx: Context,
  userId: string,
  page: PageRequest,
): Promise<Page<BlockedUser>> {
  return pageBlockedUsers(ctx.db, userId, page);
}

export function blockUser(
  ctx: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  return transact(ctx, userId, async (tx) => {
    if (blockedId === userId) {
      throw new AppError("unprocessable", "You cannot block yourself.");
    }
    if ((await countRows(tx.db, "users", { id: blockedId })) === 0) {
      throw new AppError("not_found", "That user no longer has an account.");
    }
    if ((await countRows(tx.db, "blocks", { userId, blockedId })) > 0) return;
    const max = FEED_LIMITS.blocksPerAccount;
    await assertRoom(tx, "blocks", { userId }, max, "blocked users");
    await insertBlock(tx.db, { userId, blockedId, createdAt: tx.clock.iso() });
  });
}

export function unblockUser(
  ctx: Context,
  userId: string,
  blockedId: string,
): Promise<void> {
  return deleteBlock(ctx.db, userId, blockedId);
}
