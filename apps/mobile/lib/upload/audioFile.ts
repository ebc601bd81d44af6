export interface ByteRange {
  start: number;
  end: number;
}

export interface PartRequest {
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

/** A file that the user has just picked or dropped. */
export interface PickedAudio {
  name: string;
  size: number;
  /** Keeps it for an upload, in place of any file kept for that one before. */
  hold(uploadId: string): Promise<void>;
}

/** The file kept for an upload. It is only ever touched a part at a time. */
export interface HeldAudio {
  sha256(range: ByteRange): Promise<Uint8Array>;
  /** Sends the range as the body of an API call. */
  post(range: ByteRange, request: PartRequest): Promise<void>;
}
