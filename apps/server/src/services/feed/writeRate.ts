import { FEED_LIMITS } from "@mixver/contract/feed";

import type { Context } from "../../context";
import { MINUTE_MS } from "../../durations";
import { takeRate } from "../limits";

// A short window, since the app's later edits wait behind a refused one.
const FEED_WRITES = {
  name: "feed",
  max: FEED_LIMITS.writesPerMinute,
  windowMs: MINUTE_MS,
  message: "That is a lot of posting at once. Try again in a minute.",
};

export function takeFeedWrite(ctx: Context, userId: string): Promise<void> {
  return takeRate(ctx, FEED_WRITES, userId, userId);
}
