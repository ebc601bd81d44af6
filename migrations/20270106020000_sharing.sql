CREATE TABLE share_links (
  id text PRIMARY KEY,
  version_id text NOT NULL REFERENCES versions (id) ON DELETE CASCADE,
  owner_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  created_at text NOT NULL,
  revoked_at text
);
CREATE INDEX share_links_by_version ON share_links (version_id, created_at, id);
CREATE INDEX share_links_by_owner ON share_links (owner_id);

-- A comment without a link is the owner's own.
CREATE TABLE comments (
  id text PRIMARY KEY,
  version_id text NOT NULL REFERENCES versions (id) ON DELETE CASCADE,
  owner_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  share_link_id text REFERENCES share_links (id) ON DELETE CASCADE,
  author_name text NOT NULL,
  time_sec double precision NOT NULL,
  text text NOT NULL,
  created_at text NOT NULL,
  read_at text
);
CREATE INDEX comments_by_version ON comments (version_id, time_sec, created_at, id);
CREATE INDEX comments_by_link ON comments (share_link_id);
CREATE INDEX comments_by_owner ON comments (owner_id, read_at, created_at, id);

-- Socket.IO's PostgreSQL adapter passes long messages through this table, and
-- empties it by itself. It sets the columns; on SQLite nothing writes here.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT CURRENT_TIMESTAMP,
  payload bytea
);
