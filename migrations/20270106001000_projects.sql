CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- Names the project's media folder. Unlike id, a client never chooses it.
  storage_id TEXT NOT NULL UNIQUE,
  title TEXT NOT NULL,
  genre TEXT,
  bpm DOUBLE PRECISION,
  key TEXT,
  artwork_id TEXT UNIQUE,
  current_version_id TEXT,
  next_version_number INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
);
CREATE INDEX projects_by_owner ON projects (owner_id, updated_at, id);
