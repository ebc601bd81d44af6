import { REPORTS_TO_HIDE, type NewReport } from "@mixver/contract/feed";

import type { Context } from "../../context";
import { AppError, found } from "../../errors";
import { newId } from "../../ids";
import { countRows } from "../../repos/counts";
import { findTarget, hideTarget, insertReport } from "../../repos/reports";
import { transact } from "../transactions";
import { takeFeedWrite } from "./writeRate";

export function fileReport(
  ctx: Context,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const { targetType, targetId, reason } = report;
  const isPost = targetType === "post";
  const about = {
    postId: isPost ? targetId : null,
    commentId: isPost ? null : targetId,
  };
  // Reports on one target take turns, so the third always sees the other two.
  return transact(ctx, `feed ${targetId}`, async (tx) => {
    const target = found(
      await findTarget(tx.db, report),
      isPost ? "Post" : "Comment",
    );
    if (target.ownerId === reporterId) {
      throw new AppError(
        "unprocessable",
        `You cannot report your own ${targetType}, but you can delete it.`,
      );
    }
    await takeFeedWrite(tx, reporterId);
    const now = tx.clock.iso();
    await insertReport(tx.db, {
      id: newId(),
      ...about,
      reporterId,
      reason,
      createdAt: now,
      reviewedAt: null,
    });
    const open = await countRows(tx.db, "reports", {
      ...about,
      reviewedAt: null,
    });
    if (open >= REPORTS_TO_HIDE && !target.hiddenAt) {
      await hideTarget(tx.db, report, now);
    }
  });
}
