import type { Version } from "@mixver/contract/versions";

import type { Context } from "../../context";
import type { VersionRow } from "../../repos/tables/versions";
import { mediaUrl, type Grant } from "../media/signedUrls";

/** Where a version plays from, for as long as the grant stands. */
export function audioUrls(
  ctx: Context,
  grant: Grant,
  version: Pick<
    VersionRow,
    "mediaId" | "format" | "playbackCopyAt" | "dataSaverAt" | "deletedAt"
  >,
): Pick<Version, "audioUrl" | "dataSaverUrl"> {
  const { mediaId: ref, format } = version;
  if (!format || version.deletedAt) {
    return { audioUrl: null, dataSaverUrl: null };
  }
  const extension = version.playbackCopyAt ? "wav" : format;
  return {
    audioUrl: mediaUrl(ctx, grant, { kind: "playback", ref }, extension),
    dataSaverUrl:
      version.dataSaverAt &&
      mediaUrl(ctx, grant, { kind: "dataSaver", ref }, "m4a"),
  };
}
