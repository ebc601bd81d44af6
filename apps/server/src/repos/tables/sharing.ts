export interface LinkRow {
  id: string;
  versionId: string;
  ownerId: string;
  createdAt: string;
  revokedAt: string | null;
}

export interface CommentRow {
  id: string;
  versionId: string;
  /** The version's owner, not the author. */
  ownerId: string;
  shareLinkId: string | null;
  authorName: string;
  timeSec: number;
  text: string;
  createdAt: string;
  readAt: string | null;
}

export interface SharingTables {
  shareLinks: LinkRow;
  comments: CommentRow;
}
