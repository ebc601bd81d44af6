CREATE TABLE feed_posts (
  id text PRIMARY KEY,
  -- Names the post in signed URLs; unlike the id, no client can choose it.
  grant_id text NOT NULL UNIQUE,
  owner_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  version_id text NOT NULL UNIQUE REFERENCES versions (id) ON DELETE CASCADE,
  -- The project's title when posted; a later rename stays private.
  title text NOT NULL,
  caption text NOT NULL,
  created_at text NOT NULL,
  hidden_at text
);
CREATE INDEX feed_posts_by_time ON feed_posts (created_at, id);
CREATE INDEX feed_posts_by_owner ON feed_posts (owner_id);

CREATE TABLE feed_comments (
  id text PRIMARY KEY,
  post_id text NOT NULL REFERENCES feed_posts (id) ON DELETE CASCADE,
  owner_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  text text NOT NULL,
  created_at text NOT NULL,
  hidden_at text
);
CREATE INDEX feed_comments_by_post ON feed_comments (post_id, created_at, id);
CREATE INDEX feed_comments_by_owner ON feed_comments (owner_id);

-- A report is about one post or one comment, once for each user.
CREATE TABLE reports (
  id text PRIMARY KEY,
  post_id text REFERENCES feed_posts (id) ON DELETE CASCADE,
  comment_id text REFERENCES feed_comments (id) ON DELETE CASCADE,
  reporter_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  reason text NOT NULL,
  created_at text NOT NULL,
  reviewed_at text,
  CHECK ((post_id IS NULL) <> (comment_id IS NULL)),
  UNIQUE (post_id, reporter_id),
  UNIQUE (comment_id, reporter_id)
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

CREATE TABLE blocks (
  user_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  blocked_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  created_at text NOT NULL,
  PRIMARY KEY (user_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id);
