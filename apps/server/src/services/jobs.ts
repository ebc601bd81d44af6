import type { Context } from "../context";
import { newId } from "../ids";
import { upsertJob } from "../repos/jobs";

export const REMOVE_MEDIA_JOB = "removeMedia";

/** One job stands for each kind and subject; asked for while running, it runs again. */
export async function enqueueJob(
  ctx: Context,
  kind: string,
  subject: string,
  { delayMs = 0 }: { delayMs?: number } = {},
): Promise<void> {
  await upsertJob(ctx.db, {
    kind,
    subject,
    requestId: newId(),
    runAt: ctx.clock.iso(delayMs),
  });
  ctx.events.emit("job:enqueued", { kind });
}

/** Call it in the transaction that deletes the rows, so that no file outlives them. */
export function removeMediaLater(ctx: Context, prefix: string): Promise<void> {
  return enqueueJob(ctx, REMOVE_MEDIA_JOB, prefix);
}
