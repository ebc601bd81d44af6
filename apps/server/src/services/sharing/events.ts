import type { CommentNotice } from "@mixver/contract/comments";

import type { CommentRow } from "../../repos/tables/sharing";

declare module "../../events" {
  interface ServerEvents {
    "comment:new": { ownerId: string; notice: CommentNotice };
    "comment:deleted": Pick<
      CommentRow,
      "id" | "ownerId" | "versionId" | "shareLinkId"
    >;
    "link:revoked": { linkId: string };
  }
}
