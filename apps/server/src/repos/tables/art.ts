import type { ArtJobStatus } from "@mixver/contract/art";

export interface ArtJobRow {
  id: string;
  ownerId: string;
  projectId: string;
  prompt: string;
  status: ArtJobStatus;
  createdAt: string;
}

export interface ArtTables {
  artJobs: ArtJobRow;
}
