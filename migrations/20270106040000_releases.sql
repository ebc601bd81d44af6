CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  title TEXT NOT NULL,
  created_at TEXT NOT NULL
);
CREATE INDEX collections_by_owner ON collections (owner_id, created_at, id);

CREATE TABLE collection_projects (
  list_id TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (list_id, project_id)
);
CREATE INDEX collection_projects_by_project ON collection_projects (project_id);

CREATE TABLE releases (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  target_date TEXT,
  upc TEXT,
  release_date TEXT,
  -- When each milestone was ticked, and when the release was marked as out.
  mixing_at TEXT,
  mastering_at TEXT,
  artwork_at TEXT,
  submitted_at TEXT,
  social_at TEXT,
  press_at TEXT,
  released_at TEXT,
  created_at TEXT NOT NULL
);
CREATE INDEX releases_by_owner ON releases (owner_id, created_at, id);

CREATE TABLE release_projects (
  list_id TEXT NOT NULL REFERENCES releases (id) ON DELETE CASCADE,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  PRIMARY KEY (list_id, project_id)
);
CREATE INDEX release_projects_by_project ON release_projects (project_id);

CREATE TABLE catalog_items (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  title TEXT NOT NULL,
  isrc TEXT,
  upc TEXT,
  release_date TEXT,
  -- A synced item's own address, and the one that the profile links to.
  external_id TEXT,
  listed_as TEXT,
  -- Set once its own page has been read, which outranks the text of a link.
  page_read_at TEXT,
  created_at TEXT NOT NULL
);
CREATE INDEX catalog_items_by_owner
  ON catalog_items (owner_id, (coalesce(release_date, '')), created_at, id);
