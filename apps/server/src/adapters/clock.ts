export interface Clock {
  now(): Date;
  /** The time as the database stores it, optionally some way from now. */
  iso(offsetMs?: number): string;
}

export function createClock(readMs: () => number = Date.now): Clock {
  return {
    now: () => new Date(readMs()),
    iso: (offsetMs = 0) => new Date(readMs() + offsetMs).toISOString(),
  };
}
