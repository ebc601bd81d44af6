import type { Context } from "../context";
import { found } from "../errors";
import { artworkKey } from "./artwork";
import { linkGrantStands } from "./linkGrant";
import type { Grant, MediaFile, ServedFile } from "./mediaUrls";
import { postGrantStands } from "./postGrant";
import { standingSession } from "./sessions";
import { resolveVersionFile } from "./versionFiles";

export async function grantStands(
  ctx: Context,
  { kind, id }: Grant,
  isLocal: boolean,
): Promise<boolean> {
  switch (kind) {
    case "session":
      return (await standingSession(ctx, { id }, isLocal)) !== undefined;
    case "link":
      return linkGrantStands(ctx, id);
    case "post":
      return postGrantStands(ctx, id);
  }
}

async function storedPicture(ctx: Context, key: string): Promise<ServedFile> {
  const size = found(await ctx.media.size(key), "Picture");
  return { key, size, contentType: "image/jpeg" };
}

export async function resolveMediaFile(
  ctx: Context,
  file: MediaFile,
  grant: Grant,
): Promise<ServedFile> {
  switch (file.kind) {
    case "stored":
      return storedPicture(ctx, file.ref);
    case "artwork":
    case "thumbnail":
      return storedPicture(ctx, await artworkKey(ctx, file.ref, file.kind));
    default:
      return resolveVersionFile(ctx, file, grant);
  }
}
