export interface ArtJobRow {
  id: string;
  ownerId: string;
  projectId: string;
  prompt: string;
  status: "pending" | "done" | "failed";
  createdAt: string;
}

export interface ArtTables {
  artJobs: ArtJobRow;
}
