import { pino, type Logger } from "pino";

import { errorCode, errorMessage } from "../errors";

export type Log = Logger;

export const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

/** Drivers hang query values and whole requests on errors; those stay out. */
function describeError(error: unknown): object {
  return {
    message: errorMessage(error),
    code: errorCode(error),
    ...(error instanceof Error && {
      stack: error.stack,
      cause: error.cause === undefined ? undefined : describeError(error.cause),
    }),
  };
}

/** JSON lines on stderr, which leaves stdout to a command's own output. */
export function createLog(level: LogLevel): Log {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    process.stderr,
  );
}
