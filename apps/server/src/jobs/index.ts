import { tidyUp } from "../services/housekeeping";
import { REMOVE_MEDIA_JOB } from "../services/jobs";
import type { JobHandlers } from "./handler";
import { versionJobs } from "./versionJobs";

const HOUR_MS = 60 * 60 * 1000;

export const jobHandlers: JobHandlers = {
  ...versionJobs,
  [REMOVE_MEDIA_JOB]: { run: (ctx, prefix) => ctx.media.removePrefix(prefix) },
  tidyUp: { run: tidyUp, everyMs: HOUR_MS },
};
