import { existsSync } from "node:fs";
import { copyFile, mkdir, realpath, rename } from "node:fs/promises";
import { join, resolve, sep } from "node:path";

import { connect, SQLITE_FILE } from "../../adapters/database/connection";
import { createDiskStore, MEDIA_FOLDER } from "../../adapters/diskStore";
import { syncFile, syncFolder } from "../../adapters/files";
import type { Context } from "../../context";
import { errorMessage, SetupError } from "../../errors";
import {
  allOriginals,
  countOriginals,
  type Original,
} from "../../repos/originals";
import type { Tables } from "../../repos/schema";
import { writeSnapshot } from "../../repos/snapshot";
import { dropOpenUploads } from "../uploads/abandonedUploads";
import { verifyOriginal, type Finding } from "../versions/verification";
import { copyOriginal, copyOtherFiles } from "./copyFiles";

interface BackupReport {
  folder: string;
  copied: number;
  faults: Finding[];
  /** Where the previous backup's database was set aside, if it was. */
  keptDatabase?: string;
}

const MAX_SNAPSHOTS = 10;

async function prepareFolder(ctx: Context, dir: string): Promise<string> {
  if (ctx.settings.databaseUrl || ctx.settings.s3) {
    throw new SetupError(
      "backup copies an embedded DATA_DIR. With DATABASE_URL or S3_BUCKET, dump the database and copy the bucket: see docs/self-hosting.md.",
    );
  }
  const source = await realpath(ctx.settings.dataDir);
  const folder = await mkdir(dir, { recursive: true, mode: 0o700 }).then(
    () => realpath(dir),
    (error: unknown) => {
      throw new SetupError(
        `Cannot write to ${resolve(dir)}: ${errorMessage(error)}`,
      );
    },
  );
  if ((folder + sep).startsWith(source + sep)) {
    throw new SetupError(`A backup must be outside DATA_DIR (${source}).`);
  }
  await mkdir(join(folder, MEDIA_FOLDER), { recursive: true });
  return folder;
}

/** Opens the database in a folder, and gives the originals that it lists. */
async function originalsIn(
  ctx: Context,
  dataDir: string,
  prepare?: (there: Context) => Promise<void>,
): Promise<Map<string, Original>> {
  const originals = new Map<string, Original>();
  const file = join(dataDir, SQLITE_FILE);
  if (!existsSync(file)) return originals;
  const { db } = await connect<Tables>({ ...ctx.settings, dataDir }, ctx.log);
  try {
    await prepare?.({ ...ctx, db });
    for await (const original of allOriginals(db)) {
      originals.set(original.originalKey, original);
    }
  } finally {
    await db.destroy();
  }
  // The last connection to close removes the log.
  if (existsSync(`${file}-wal`)) {
    throw new SetupError(`A server is running on ${dataDir}. Stop it first.`);
  }
  return originals;
}

/** The database goes in last, so an interrupted backup leaves the old one. */
async function installDatabase(
  snapshot: string,
  { folder, keptDatabase }: BackupReport,
): Promise<void> {
  const database = join(folder, SQLITE_FILE);
  await syncFile(snapshot);
  if (keptDatabase) {
    await copyFile(database, keptDatabase);
    await syncFile(keptDatabase);
  }
  await rename(snapshot, database);
  await syncFolder(folder);
}

/**
 * Makes `dir` a working DATA_DIR that shows one moment of the library. It
 * copies only what is new, and deletes no file there.
 */
export async function backUp(
  ctx: Context,
  dir: string,
  onProgress: (done: number, total: number) => void,
): Promise<BackupReport> {
  const folder = await prepareFolder(ctx, dir);
  const target = createDiskStore(folder);
  const earlier = await originalsIn(ctx, folder);
  const report: BackupReport = { folder, copied: 0, faults: [] };
  const handled = new Set<string>();

  /** False if the original was destroyed before it could be copied. */
  async function secure(original: Original): Promise<boolean> {
    const key = original.originalKey;
    if (handled.has(key)) return true;
    const isInDoubt = Boolean(earlier.get(key)?.damagedAt);
    const outcome = await copyOriginal(ctx, target, original, isInDoubt);
    if (outcome === "copied") report.copied++;
    if (outcome === "faulty") {
      const condition = await verifyOriginal(ctx, original);
      if (condition === "intact") return false;
      report.faults.push({ original, condition });
    }
    handled.add(key);
    return true;
  }

  async function trySnapshot(scratch: string): Promise<boolean> {
    const snapshot = join(scratch, SQLITE_FILE);
    report.copied += await copyOtherFiles(ctx, target);
    await writeSnapshot(ctx.db, snapshot);
    const originals = await originalsIn(ctx, scratch, (copy) =>
      dropOpenUploads(
        copy,
        copy.clock.iso(1),
        "The upload had not finished when this backup was made.",
      ),
    );
    for (const original of originals.values()) {
      if (!(await secure(original))) return false;
    }
    report.copied += await copyOtherFiles(ctx, target);
    if ([...earlier.keys()].some((key) => !originals.has(key))) {
      const time = ctx.clock.iso().replaceAll(":", "");
      report.keptDatabase = join(folder, `${SQLITE_FILE}.before-${time}`);
    }
    await installDatabase(snapshot, report);
    return true;
  }

  // The long copy comes first, so that little can change after the snapshot.
  const total = await countOriginals(ctx.db);
  let done = 0;
  for await (const original of allOriginals(ctx.db)) {
    await secure(original);
    onProgress(++done, total);
  }
  for (let attempt = 0; attempt < MAX_SNAPSHOTS; attempt++) {
    if (await target.withScratch(trySnapshot)) return report;
  }
  throw new SetupError(
    "Files kept changing as they were copied, so the backup's database was left as it was.",
  );
}
