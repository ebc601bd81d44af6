import { DAY_MS, HOUR_MS, MINUTE_MS } from "../durations";
import { dropMeteringFiles } from "../services/masterCheck";
import { dropAbandonedUploads } from "../services/versions/abandonedUploads";
import { prepareDataSaver } from "../services/versions/derivedFiles";
import { giveUpIngest, ingest } from "../services/versions/ingest";
import { verifySome } from "../services/versions/verification";
import type { JobHandlers } from "./handler";

export const versionJobs: JobHandlers = {
  ingest: { run: ingest, giveUp: giveUpIngest, concurrency: 4 },
  dataSaver: { run: prepareDataSaver },
  dropAbandonedUploads: { run: dropAbandonedUploads, everyMs: HOUR_MS },
  dropMeteringFiles: { run: dropMeteringFiles, everyMs: DAY_MS },
  verifyOriginals: {
    run: (ctx, _subject, signal) => verifySome(ctx, signal),
    everyMs: 10 * MINUTE_MS,
  },
};
