import type { Context } from "../context";
import {
  kindsWithWork,
  leaseNextJob,
  prepareJobs,
} from "../services/jobLeases";
import { attemptJob } from "./attempt";
import type { JobHandler, JobHandlers } from "./handler";

export interface JobRunner {
  /** Resolves when no job is due or running in this process. */
  idle(): Promise<void>;
  /** Tells running jobs to stop, and hands them back for the next process. */
  stop(): Promise<void>;
}

interface Run {
  kind: string;
  subject: string;
  stop: AbortController;
  done: Promise<void>;
}

/** Finds retries, recurring jobs and what other processes left. */
const POLL_MS = 1000;

export async function startJobRunner(
  ctx: Context,
  handlers: JobHandlers,
): Promise<JobRunner> {
  const runs = new Set<Run>();
  let stopped = false;
  let lastScan = Promise.resolve();
  let scanIsWaiting = false;

  async function startJobsOf(kind: string, handler: JobHandler): Promise<void> {
    while (!stopped) {
      const running = [...runs]
        .filter((run) => run.kind === kind)
        .map((run) => run.subject);
      if (running.length >= (handler.concurrency ?? 1)) return;
      const job = await leaseNextJob(ctx, kind, running);
      if (!job) return;

      const stop = new AbortController();
      if (stopped) stop.abort();
      const done = attemptJob(ctx, handler, job, stop)
        .catch((err) =>
          ctx.log.error({ err, kind }, "Could not record a job's outcome"),
        )
        .then(() => {
          runs.delete(run);
          void wake();
        });
      const run = { kind, subject: job.subject, stop, done };
      runs.add(run);
    }
  }

  async function scan(): Promise<void> {
    scanIsWaiting = false;
    if (stopped) return;
    try {
      for (const kind of await kindsWithWork(ctx)) {
        const handler = handlers[kind];
        if (handler) await startJobsOf(kind, handler);
      }
    } catch (err) {
      ctx.log.warn({ err }, "Could not look for jobs");
    }
  }

  /** Scans run one at a time, and calls that come meanwhile share the next. */
  function wake(): Promise<void> {
    if (!scanIsWaiting) {
      scanIsWaiting = true;
      lastScan = lastScan.then(scan);
    }
    return lastScan;
  }

  await prepareJobs(
    ctx,
    Object.keys(handlers).filter((kind) => handlers[kind]?.everyMs),
  );
  const stopListening = ctx.events.on("job:enqueued", wake);
  const poll = setInterval(wake, POLL_MS);
  void wake();

  return {
    async idle() {
      for (;;) {
        const awaited = wake();
        await awaited;
        if (runs.size === 0 && awaited === lastScan) return;
        await Promise.all([...runs].map((run) => run.done));
      }
    },
    async stop() {
      stopped = true;
      clearInterval(poll);
      stopListening();
      for (const run of runs) run.stop.abort();
      await lastScan;
      await Promise.all([...runs].map((run) => run.done));
    },
  };
}
