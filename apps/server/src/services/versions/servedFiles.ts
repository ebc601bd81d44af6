import { downloadName } from "@mixver/contract/fileNames";

import type { Context } from "../../context";
import { AppError, found } from "../../errors";
import type { VersionRow } from "../../repos/tables/versions";
import { findVersion } from "../../repos/versions";
import type { Grant, MediaFile, ServedFile } from "../media/signedUrls";
import { derivedFile } from "./derivedFiles";
import { streamExport } from "./export";
import { originalFile, type StoredFile } from "./originalFile";

function audioFile(
  ctx: Context,
  version: VersionRow,
  kind: MediaFile["kind"],
): Promise<StoredFile> {
  if (version.deletedAt) {
    throw new AppError("not_found", "That version has been deleted.");
  }
  if (kind === "dataSaver") return derivedFile(ctx, version, "dataSaver");
  return version.playbackCopyAt
    ? derivedFile(ctx, version, "playback")
    : originalFile(ctx, version);
}

/** What a signed URL of a version, or of a project's export, answers with. */
export async function resolveVersionFile(
  ctx: Context,
  { kind, ref }: MediaFile,
  grant: Grant,
): Promise<ServedFile> {
  if (grant.kind !== "session" && (kind === "export" || kind === "original")) {
    throw new AppError("not_found", "Only its owner can download this.");
  }
  if (kind === "export") return streamExport(ctx, ref);
  const version = found(await findVersion(ctx.db, { mediaId: ref }), "Version");
  if (kind !== "original") return audioFile(ctx, version, kind);
  const file = await originalFile(ctx, version);
  return { ...file, downloadName: downloadName(version.fileName) };
}
