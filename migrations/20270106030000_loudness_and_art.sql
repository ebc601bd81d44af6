CREATE TABLE loudness_results (
  version_id text PRIMARY KEY REFERENCES versions (id) ON DELETE CASCADE,
  integrated_lufs double precision,
  peak_dbfs double precision,
  measured_sec double precision NOT NULL,
  -- JSON: {"stepSec": 0.5, "lufs": [-14.2, ...]}
  short_term text NOT NULL,
  measured_at text NOT NULL
);

CREATE TABLE art_jobs (
  id text PRIMARY KEY,
  owner_id text NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  project_id text NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  prompt text NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'done', 'failed')),
  created_at text NOT NULL
);
CREATE INDEX art_jobs_by_owner ON art_jobs (owner_id, status, created_at);
CREATE INDEX art_jobs_by_project ON art_jobs (project_id, created_at, id);
