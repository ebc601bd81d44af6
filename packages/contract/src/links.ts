export interface ShareLink {
  id: string;
  versionId: string;
  ownerId: string;
  active: boolean;
  /** The listening page; relative to the server when it has no PUBLIC_URL. */
  url: string;
  createdAt: string;
  revokedAt: string | null;
}
