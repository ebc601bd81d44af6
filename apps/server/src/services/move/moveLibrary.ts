import type { Context } from "../../context";
import { SetupError } from "../../errors";
import { countRows } from "../../repos/counts";
import { allOriginals } from "../../repos/originals";
import { copyAllTables } from "../../repos/tableCopy";
import { copyFile } from "../backup/copyFiles";
import { transact } from "../transactions";
import { sha256Of } from "../versions/checksums";
import type { Finding } from "../versions/verification";
import { moveUploads } from "./moveUploads";

export interface MoveReport {
  rows: number;
  files: number;
  /** Originals that were already damaged or missing in the source. */
  faults: Finding[];
}

async function assertNoAccounts(target: Context): Promise<void> {
  if ((await countRows(target.db, "users", {})) > 0) {
    throw new SetupError(
      "The database at DATABASE_URL already has accounts. move needs an empty one.",
    );
  }
}

async function hashIn({ media }: Context, key: string): Promise<string | null> {
  if ((await media.size(key)) === null) return null;
  return sha256Of(await media.read(key));
}

/** Copies a file unless an earlier try has, reads it back, and gives its hash. */
async function moveFile(
  source: Context,
  target: Context,
  key: string,
): Promise<string | null> {
  const hash = await hashIn(source, key);
  if ((await hashIn(target, key)) === hash) return hash;
  await copyFile(source, target.media, key);
  if ((await hashIn(target, key)) === hash) return hash;
  throw new SetupError(`The bucket gave back other bytes for ${key}.`);
}

/**
 * Files go first and the rows last, in one transaction, so an interrupted move
 * leaves an empty database and can be run again. `source.db` must be a copy.
 */
export async function moveLibrary(
  source: Context,
  target: Context,
  onProgress: (done: number, total: number) => void,
): Promise<MoveReport> {
  await assertNoAccounts(target);
  const keys = [];
  for await (const key of source.media.list()) keys.push(key);
  const hashes = new Map<string, string | null>();
  for (const key of keys) {
    hashes.set(key, await moveFile(source, target, key));
    onProgress(hashes.size, keys.length);
  }

  const faults: Finding[] = [];
  for await (const original of allOriginals(source.db)) {
    const hash = hashes.get(original.originalKey);
    if (hash !== original.sha256) {
      faults.push({ original, condition: hash ? "damaged" : "missing" });
    }
  }

  await moveUploads(source, target.media);
  const rows = await transact(target, "move", async (tx) => {
    await assertNoAccounts(tx);
    return copyAllTables(source.db, tx.db);
  });
  return { rows, files: keys.length, faults };
}
