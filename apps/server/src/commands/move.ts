import { tmpdir } from "node:os";
import { join } from "node:path";

import { SQLITE_FILE } from "../adapters/database/connection";
import { withFrozenCopy } from "../adapters/database/sqliteCopy";
import { createDiskStore } from "../adapters/diskStore";
import { withScratchIn } from "../adapters/scratch";
import { SetupError } from "../errors";
import { assertEmbeddedLibrary, withContext } from "../openContext";
import { moveLibrary, type MoveReport } from "../services/move/moveLibrary";
import { describeFinding } from "../services/versions/verification";
import type { Settings } from "../settings";
import { showProgress } from "./progress";

/** Works from a copy of the database in `scratch`, and only reads the media. */
function moveThrough(settings: Settings, scratch: string): Promise<MoveReport> {
  const target = { ...settings, dataDir: scratch };
  const source = { ...target, databaseUrl: undefined, s3: undefined };
  return withFrozenCopy(
    join(settings.dataDir, SQLITE_FILE),
    join(scratch, SQLITE_FILE),
    () =>
      withContext(
        source,
        (from) =>
          withContext(target, (to) =>
            moveLibrary(from, to, (done, total) =>
              showProgress("Copied and checked", done, total),
            ),
          ),
        { media: createDiskStore(settings.dataDir) },
      ),
  );
}

/** Gives the exit code: 1 if an original was not intact to begin with. */
export async function move(settings: Settings): Promise<number> {
  if (!settings.databaseUrl || !settings.s3) {
    throw new SetupError(
      "move needs DATABASE_URL and S3_BUCKET, which name where the library goes.",
    );
  }
  assertEmbeddedLibrary(settings);
  const { rows, files, faults } = await withScratchIn(tmpdir(), (scratch) =>
    moveThrough(settings, scratch),
  );
  for (const fault of faults) console.log(describeFinding(fault));
  console.log(
    `Copied ${rows} rows and ${files} files. ${settings.dataDir} is as it was.`,
  );
  if (faults.length > 0) {
    console.log("The originals named above were not intact before the move.");
  }
  return faults.length === 0 ? 0 : 1;
}
