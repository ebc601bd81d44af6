import { AppError, found } from "../../errors";
import type { Db } from "../../repos/schema";
import type { VersionRow } from "../../repos/tables/versions";
import { findVersion } from "../../repos/versions";

/** The account's version in any state, deleted included. */
export async function ownVersion(
  db: Db,
  ownerId: string,
  id: string,
): Promise<VersionRow> {
  return found(await findVersion(db, { id, ownerId }), "Version");
}

/** The account's version, if it can be played. */
export async function readyVersion(
  db: Db,
  ownerId: string,
  id: string,
): Promise<VersionRow> {
  const version = await ownVersion(db, ownerId, id);
  if (version.deletedAt) {
    throw new AppError("not_found", "That version has been deleted.");
  }
  if (version.uploadStatus !== "ready") {
    throw new AppError("conflict", "That version has not finished uploading.", {
      code: "not_ready",
    });
  }
  return version;
}
