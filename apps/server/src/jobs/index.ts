import { HOUR_MS } from "../durations";
import { tidyUp } from "../services/housekeeping";
import { REMOVE_MEDIA_JOB, removeMedia } from "../services/media/removal";
import type { JobHandlers } from "./handler";
import { versionJobs } from "./versionJobs";

export const jobHandlers: JobHandlers = {
  ...versionJobs,
  [REMOVE_MEDIA_JOB]: { run: removeMedia },
  tidyUp: { run: tidyUp, everyMs: HOUR_MS },
};
