import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { access, constants, mkdir } from "node:fs/promises";
import { join } from "node:path";

import { createClock } from "./adapters/clock";
import { createCoverArtist } from "./adapters/coverArt/createCoverArtist";
import { connect, SQLITE_FILE } from "./adapters/database/connection";
import { migrate } from "./adapters/database/migrate";
import { createDecoder } from "./adapters/decoder/createDecoder";
import {
  createDiskStore,
  MEDIA_FOLDER,
  SCRATCH_FOLDER,
} from "./adapters/diskStore";
import { syncFolder } from "./adapters/files";
import { createLog } from "./adapters/log";
import { createMail } from "./adapters/mail";
import type { MediaStore } from "./adapters/mediaStore";
import { createProfilePages } from "./adapters/profilePages";
import type { Adapters, Context } from "./context";
import { errorMessage, isDiskFull, SetupError } from "./errors";
import { createEvents } from "./events";
import { hasStoredOriginals } from "./repos/originals";
import type { Db, Tables } from "./repos/schema";
import { settleServerValue } from "./repos/serverValues";
import type { Settings } from "./settings";

/** Turns a failure into one line that names what the operator must look at. */
async function explained<Result>(
  problem: string,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (cause) {
    if (cause instanceof SetupError) throw cause;
    const reason = isDiskFull(cause) ? "the disk is full" : errorMessage(cause);
    throw new SetupError(`${problem}: ${reason}`, { cause });
  }
}

async function createMediaStore({
  s3,
  dataDir,
}: Settings): Promise<MediaStore> {
  if (!s3) return createDiskStore(dataDir);
  const { createS3Store } = await import("./adapters/s3Store");
  return createS3Store(s3, join(dataDir, SCRATCH_FOLDER));
}

/** An unmounted drive must not pass for a library with every file lost. */
async function checkMedia(
  { s3, dataDir }: Settings,
  media: MediaStore,
  db: Db,
): Promise<void> {
  const folder = join(dataDir, MEDIA_FOLDER);
  const place = s3 ? `S3_BUCKET ${s3.bucket}` : `media folder ${folder}`;
  await explained(`Cannot use the ${place}`, async () => {
    if ((await media.isEmpty()) && (await hasStoredOriginals(db))) {
      throw new SetupError(
        `The ${place} is missing or empty, but the database lists audio in it. Put it back, or restore a backup.`,
      );
    }
    const isNew = !s3 && (await mkdir(folder, { recursive: true }));
    if (isNew) await syncFolder(dataDir);
  });
}

/** Opens and migrates the storage that the settings name. */
export async function openContext(
  settings: Settings,
  adapters: Partial<Adapters> = {},
): Promise<Context> {
  const { dataDir, databaseUrl } = settings;
  await explained(
    `Cannot write to the data folder ${dataDir} (DATA_DIR)`,
    async () => {
      await mkdir(dataDir, { recursive: true, mode: 0o700 });
      await access(dataDir, constants.W_OK);
    },
  );

  const log = adapters.log ?? createLog(settings.logLevel);
  const cannotOpen = `Cannot open the database at ${databaseUrl ? "DATABASE_URL" : join(dataDir, SQLITE_FILE)}`;
  const { db, pool } = await explained(cannotOpen, () =>
    connect<Tables>(settings, log),
  );
  try {
    await explained(cannotOpen, () => migrate(db));
    const media = adapters.media ?? (await createMediaStore(settings));
    await checkMedia(settings, media, db);
    return {
      settings,
      db,
      pool,
      log,
      media,
      events: createEvents(log),
      clock: createClock(),
      coverArtist: createCoverArtist(settings.imageApiUrl),
      decoder: adapters.decoder ?? (await createDecoder()),
      mail: createMail(settings, log),
      profilePages: createProfilePages(settings.profileAllowHosts),
      signingKey: await settleServerValue(
        db,
        "signing_key",
        randomBytes(32).toString("base64url"),
      ),
      ...adapters,
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeContext(ctx: Context): Promise<void> {
  await ctx.decoder.close();
  await ctx.db.destroy();
}

export async function withContext<Result>(
  settings: Settings,
  work: (ctx: Context) => Promise<Result>,
  adapters?: Partial<Adapters>,
): Promise<Result> {
  const ctx = await openContext(settings, adapters);
  try {
    return await work(ctx);
  } finally {
    await closeContext(ctx);
  }
}

/** With a mistyped DATA_DIR, a command must not report on a new, empty library. */
export function assertEmbeddedLibrary({ dataDir }: Settings): void {
  if (!existsSync(join(dataDir, SQLITE_FILE))) {
    throw new SetupError(`There is no library in ${dataDir}. Check DATA_DIR.`);
  }
}
