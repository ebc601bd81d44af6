CREATE TABLE versions (
  id text PRIMARY KEY,
  project_id text NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  owner_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- Names the version in signed URLs; unlike the id, no client can choose it.
  media_id text NOT NULL UNIQUE,
  number integer NOT NULL,
  label text NOT NULL,
  stage text NOT NULL,
  notes text NOT NULL,
  change_log text NOT NULL,
  file_name text NOT NULL,
  size_bytes bigint NOT NULL,
  -- The label and file name, folded for search.
  search_text text NOT NULL,
  upload_status text NOT NULL,
  failure_reason text,
  -- The version that was made current by hand while this one was uploading.
  yields_to text,
  -- Set once the whole file is durable, even if it then fails to decode.
  original_key text,
  sha256 text,
  format text,
  duration_sec double precision,
  sample_rate integer,
  channels integer,
  bit_depth integer,
  -- Set when the original does not play everywhere, and a copy plays for it.
  playback_copy_at text,
  overview text,
  reference_lufs double precision,
  reference_peak_dbfs double precision,
  data_saver_at text,
  verified_at text,
  damaged_at text,
  created_at text NOT NULL,
  deleted_at text,
  UNIQUE (project_id, number)
);
CREATE INDEX versions_by_owner ON versions (owner_id, created_at, id);
CREATE INDEX versions_by_checksum ON versions (project_id, sha256, number);
CREATE INDEX versions_by_verification ON versions (verified_at);
CREATE INDEX projects_by_current ON projects (owner_id, current_version_id);

CREATE TABLE waveforms (
  version_id text PRIMARY KEY REFERENCES versions (id) ON DELETE CASCADE,
  peaks text NOT NULL
);

-- What became of each number whose version is gone for good.
CREATE TABLE retired_numbers (
  project_id text NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  number integer NOT NULL,
  reason text NOT NULL,
  retired_at text NOT NULL,
  PRIMARY KEY (project_id, number)
);

-- A version's latest upload: its first, a fresh start, or a repair.
CREATE TABLE uploads (
  id text PRIMARY KEY,
  version_id text NOT NULL UNIQUE REFERENCES versions (id) ON DELETE CASCADE,
  media_key text NOT NULL,
  store_upload_id text NOT NULL,
  active_at text NOT NULL,
  completed_at text
);
CREATE INDEX uploads_open ON uploads (active_at) WHERE completed_at IS NULL;

-- A part is claimed by its hash before it is written, and stored after.
CREATE TABLE upload_parts (
  upload_id text NOT NULL REFERENCES uploads (id) ON DELETE CASCADE,
  part integer NOT NULL,
  sha256 text NOT NULL,
  receipt text,
  PRIMARY KEY (upload_id, part)
);
