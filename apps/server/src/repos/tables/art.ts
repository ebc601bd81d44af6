export type ArtTables = Record<never, never>;
