import type { QueryKey } from "@tanstack/react-query";

export interface EditRequest {
  method: "POST" | "PATCH" | "PUT" | "DELETE";
  url: string;
  body?: object;
}

/** All that sending needs is in the entry, so any later release can send it. */
export interface Edit {
  kind: string;
  input: unknown;
  request: EditRequest;
  invalidates: QueryKey[];
  /** What the user changed, such as "Notes of v3". */
  label: string;
  /** What the user typed, left to copy if the server refuses it. */
  text: string;
}

export interface Entry extends Edit {
  /** Also the request's Idempotency-Key. */
  id: string;
  order: number;
  /** The server's reason, once it has refused the edit. */
  refusal?: string;
}

export interface EntryStore {
  /** Oldest first. */
  list(): Promise<Entry[]>;
  save(entry: Entry): Promise<void>;
  remove(entry: Entry): Promise<void>;
}

export function isWaiting(entry: Entry): boolean {
  return entry.refusal === undefined;
}
