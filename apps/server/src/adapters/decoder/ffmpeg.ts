import { execFile, spawn } from "node:child_process";
import { getPriority, setPriority } from "node:os";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

import type { AudioFormat } from "@mixver/contract/versions";

import { badAudio } from "./badAudio";
import type { Container } from "./containers/container";
import type { BadAudioKind, Decoder } from "./decoder";

/** One file being worked on. */
export interface DecodeJob {
  engine: Decoder["engine"];
  source: string;
  container: Container;
  signal: AbortSignal;
  isBackground: boolean;
}

const COMMANDS: Record<Decoder["engine"], [string, ...string[]]> = {
  ffmpeg: ["ffmpeg"],
  wasm: [
    process.execPath,
    fileURLToPath(new URL("./wasmFfmpeg.js", import.meta.url)),
  ],
};
const DEMUXERS: Record<AudioFormat, string> = {
  wav: "wav",
  aiff: "aiff",
  mp3: "mp3",
  m4a: "mov",
  flac: "flac",
};
const FILE_FAULTS: [RegExp, BadAudioKind][] = [
  [/unsupported codec|decoder.* not found|no decoder found/i, "unsupported"],
  [/matches no streams/i, "no_audio"],
  [/invalid data|corrupt|error while decoding|decoding error/i, "damaged"],
  [/^\[(aac|alac|flac) @/m, "damaged"],
];
const SYSTEM_FAULT = /no space left|cannot allocate|input\/output error|quota/i;
const LOG_CHARACTERS = 8000;
const BACKGROUND_NICENESS = 5;

export function hasSystemFfmpeg(): Promise<boolean> {
  return new Promise((answer) => {
    execFile("ffmpeg", ["-version"], (error) => answer(!error));
  });
}

/** The prefix keeps a path from being read as an option or a protocol. */
export function fileArgument(path: string): string {
  return `file:${resolve(path)}`;
}

/** Runs ffmpeg on the job's file and yields what it writes to stdout. */
export async function* runFfmpeg(
  job: DecodeJob,
  output: string[],
): AsyncGenerator<Buffer> {
  const [command, ...prefix] = COMMANDS[job.engine];
  const child = spawn(command, [...prefix, ...inputArguments(job), ...output], {
    stdio: ["ignore", "pipe", "pipe"],
    signal: job.signal,
    killSignal: "SIGKILL",
  });
  let log = "";
  let failure: Error | undefined;
  child.on("error", (error) => (failure = error));
  const closed = new Promise((done) => child.once("close", done));
  try {
    child.stderr.on("data", (text: Buffer) => {
      if (log.length < LOG_CHARACTERS) log += text.toString();
    });
    if (job.isBackground && child.pid) {
      setPriority(child.pid, Math.max(getPriority(), BACKGROUND_NICENESS));
    }
    yield* child.stdout;
    await closed;
  } finally {
    child.kill("SIGKILL");
    await closed;
  }

  if (failure) throw failure;
  if (child.exitCode === 0) return;
  const fault = FILE_FAULTS.find(([pattern]) => pattern.test(log));
  if (fault && !child.signalCode && !SYSTEM_FAULT.test(log)) {
    throw badAudio(fault[1]);
  }
  const ending = child.signalCode ?? `code ${child.exitCode}`;
  throw new Error(`ffmpeg ended with ${ending}: ${log.trim()}`);
}

function inputArguments({ source, container }: DecodeJob): string[] {
  return [
    ...["-nostdin", "-y", "-loglevel", "warning"],
    ...(container.isStrict ? ["-xerror"] : []),
    ...["-protocol_whitelist", "file"],
    ...["-format_whitelist", Object.values(DEMUXERS).join(",")],
    ...["-guess_layout_max", "2"],
    ...["-f", DEMUXERS[container.format], "-i", fileArgument(source)],
    ...["-map", "0:a:0", "-map_metadata", "-1", "-map_chapters", "-1"],
    ...["-fflags", "+bitexact"],
  ];
}
