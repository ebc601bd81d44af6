-- Facts about this installation, such as the key that signs media URLs.
CREATE TABLE server_values (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL
);

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  display_name TEXT NOT NULL,
  artist_name TEXT NOT NULL,
  streaming_profile_id TEXT,
  art_allowance_used INTEGER NOT NULL,
  allowance_month TEXT NOT NULL,
  created_at TEXT NOT NULL
);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  token_hash TEXT NOT NULL UNIQUE,
  -- 'local' for the stand-in code, 'code' for a real one.
  method TEXT NOT NULL,
  created_at TEXT NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id, created_at);

CREATE TABLE sign_in_codes (
  email_hash TEXT PRIMARY KEY,
  code_hash TEXT NOT NULL,
  tries INTEGER NOT NULL,
  expires_at TEXT NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  key_hash TEXT NOT NULL,
  body_hash TEXT NOT NULL,
  record_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  PRIMARY KEY (user_id, key_hash)
);
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (created_at);

-- One row for each counted request, until it leaves its rolling window.
CREATE TABLE rate_events (
  bucket TEXT NOT NULL,
  user_id TEXT REFERENCES users (id) ON DELETE CASCADE,
  expires_at TEXT NOT NULL
);
CREATE INDEX rate_events_by_bucket ON rate_events (bucket, expires_at);
CREATE INDEX rate_events_by_user ON rate_events (user_id);

CREATE TABLE jobs (
  kind TEXT NOT NULL,
  subject TEXT NOT NULL,
  -- Changes when the job is asked for again, so a run in progress is repeated.
  request_id TEXT NOT NULL,
  run_at TEXT NOT NULL,
  attempts INTEGER NOT NULL,
  lease_id TEXT,
  leased_until TEXT,
  PRIMARY KEY (kind, subject)
);
CREATE INDEX jobs_by_due_time ON jobs (kind, run_at);
