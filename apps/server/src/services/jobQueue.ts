import type { Context } from "../context";
import { newId } from "../ids";
import { upsertJob } from "../repos/jobs";

/** One job stands for each kind and subject; asked for while running, it runs again. */
export async function enqueueJob(
  ctx: Context,
  kind: string,
  subject: string,
): Promise<void> {
  await upsertJob(ctx.db, {
    kind,
    subject,
    requestId: newId(),
    runAt: ctx.clock.iso(),
  });
  ctx.events.emit("job:enqueued", { kind });
}
