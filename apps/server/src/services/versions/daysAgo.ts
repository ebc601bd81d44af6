import type { Context } from "../../context";

const DAY_MS = 24 * 60 * 60 * 1000;

export function daysAgo(ctx: Context, days: number): string {
  return ctx.clock.iso(-days * DAY_MS);
}
