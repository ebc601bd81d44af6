export type VersionTables = Record<never, never>;
