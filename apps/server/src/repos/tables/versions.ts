import type {
  AudioFormat,
  Gap,
  Stage,
  UploadStatus,
} from "@mixver/contract/versions";

export interface VersionRow {
  id: string;
  project_id: string;
  owner_id: string;
  number: number;
  label: string;
  stage: Stage;
  notes: string;
  change_log: string;
  file_name: string;
  size_bytes: number;
  search_text: string;
  upload_status: UploadStatus;
  failure_reason: string | null;
  yields_to: string | null;
  original_key: string | null;
  sha256: string | null;
  format: AudioFormat | null;
  duration_sec: number | null;
  sample_rate: number | null;
  channels: number | null;
  bit_depth: number | null;
  inspection: string | null;
  overview: string | null;
  reference_lufs: number | null;
  reference_peak_dbfs: number | null;
  data_saver_at: string | null;
  verified_at: string | null;
  damaged_at: string | null;
  created_at: string;
  deleted_at: string | null;
}

export interface UploadRow {
  id: string;
  version_id: string;
  media_key: string;
  store_upload_id: string;
  active_at: string;
  completed_at: string | null;
}

export interface UploadPartRow {
  upload_id: string;
  part: number;
  sha256: string;
  receipt: string | null;
}

export interface VersionTables {
  versions: VersionRow;
  waveforms: { version_id: string; peaks: string };
  retired_numbers: {
    project_id: string;
    number: number;
    reason: Exclude<Gap["reason"], "deleted">;
    retired_at: string;
  };
  uploads: UploadRow;
  upload_parts: UploadPartRow;
}
