import { number, object, string, type InferType } from "yup";

import { idSchema, line, longText } from "./common";

export const STAGES = ["Mix", "Master", "Released"] as const;
export type Stage = (typeof STAGES)[number];

export type AudioFormat = "wav" | "aiff" | "mp3" | "m4a" | "flac";
export type UploadStatus = "uploading" | "ready" | "failed";

/** The server's reading of the whole file; null for silence or under 400 ms. */
export interface Reference {
  integratedLufs: number | null;
  peakDbfs: number | null;
}

/** The Master Check result, measured on the user's device. */
export interface Loudness extends Reference {
  measuredAt: string;
}

export interface Version {
  id: string;
  projectId: string;
  ownerId: string;
  number: number;
  label: string;
  stage: Stage;
  notes: string;
  changeLog: string;
  uploadStatus: UploadStatus;
  failureReason: string | null;
  fileName: string;
  sizeBytes: number;
  sha256: string | null;
  format: AudioFormat | null;
  durationSec: number | null;
  sampleRate: number | null;
  channels: number | null;
  bitDepth: number | null;
  audioUrl: string | null;
  /** The 256 kbit/s AAC copy; null until it has been made. */
  dataSaverUrl: string | null;
  downloadUrl: string | null;
  /** A few peaks from 0 to 255, enough for a row's small waveform. */
  overview: number[] | null;
  reference: Reference | null;
  loudness: Loudness | null;
  /** The number of an earlier version with the very same bytes. */
  sameAudioAs: number | null;
  verifiedAt: string | null;
  damagedAt: string | null;
  commentCount: number;
  unreadCommentCount: number;
  project: {
    title: string;
    artworkUrl: string | null;
    thumbnailUrl: string | null;
  };
  createdAt: string;
  deletedAt: string | null;
}

export interface Waveform {
  /** Evenly spaced peaks from 0 (silence) to 255 (full scale). */
  peaks: number[];
}

export interface UploadParts {
  partSize: number;
  missing: number[];
  received: { part: number; sha256: string }[];
}

export interface HomeSummary {
  projectCount: number;
  versionCount: number;
  mixing: number;
  mastered: number;
  recentUploads: Version[];
}

export const VERSION_LIMITS = {
  label: 60,
  notes: 5000,
  changeLog: 5000,
  fileName: 255,
  fileBytes: 314_572_800,
} as const;

export const AUDIO_EXTENSIONS = [
  "wav",
  "wave",
  "bwf",
  "aiff",
  "aif",
  "aifc",
  "mp3",
  "m4a",
  "flac",
] as const;

export function defaultLabel(versionNumber: number): string {
  return `Mix ${versionNumber}`;
}

export interface UploadRefusal {
  code: "too_large" | "unsupported_format";
  message: string;
}

/** Why a file is turned away before it takes a number, if it is. */
export function uploadRefusal(
  fileName: string,
  sizeBytes: number,
): UploadRefusal | null {
  const name = fileName.trim().toLowerCase();
  if (!AUDIO_EXTENSIONS.some((extension) => name.endsWith(`.${extension}`))) {
    return {
      code: "unsupported_format",
      message: "Only WAV, AIFF, MP3, M4A and FLAC files can be uploaded.",
    };
  }
  if (sizeBytes > VERSION_LIMITS.fileBytes) {
    return { code: "too_large", message: "A file can be at most 300 MB." };
  }
  return null;
}

export const newVersionSchema = object({
  id: idSchema,
  fileName: longText("File name", VERSION_LIMITS.fileName).required(),
  sizeBytes: number().integer().min(0).required(),
});
export type NewVersion = InferType<typeof newVersionSchema>;

export const versionPatchSchema = object({
  label: line("Label", VERSION_LIMITS.label),
  stage: string().oneOf(STAGES),
  notes: longText("Notes", VERSION_LIMITS.notes),
  changeLog: longText("Change log", VERSION_LIMITS.changeLog),
  /** The text each edit started from, so that another device's edit is kept. */
  baseNotes: string(),
  baseChangeLog: string(),
});
export type VersionPatch = InferType<typeof versionPatchSchema>;
