import { availableParallelism } from "node:os";
import pLimit from "p-limit";

import { readContainer } from "./containers/readContainer";
import { writeDataSaverCopy, writePlaybackCopy } from "./copies";
import type { Decoder } from "./decoder";
import { hasSystemFfmpeg, type DecodeJob } from "./ffmpeg";
import { inspect } from "./inspect";
import { DECODER_LIMITS } from "./limits";
import { writeMeteringPcm } from "./metering";

interface DecoderOptions {
  /** By default ffmpeg where it is on PATH, else its WebAssembly build. */
  engine?: Decoder["engine"];
  maxSamples?: number;
  jobMs?: number;
}

export async function createDecoder({
  engine: chosenEngine,
  maxSamples = DECODER_LIMITS.maxSamples,
  jobMs = DECODER_LIMITS.jobMs,
}: DecoderOptions = {}): Promise<Decoder> {
  const engine =
    chosenEngine ?? ((await hasSystemFfmpeg()) ? "ffmpeg" : "wasm");
  const foreground = {
    enqueue: pLimit(Math.max(2, Math.min(4, availableParallelism()))),
    timeLimitMs: jobMs,
  };
  const background = {
    enqueue: pLimit(1),
    timeLimitMs: DECODER_LIMITS.backgroundJobMs,
  };
  const jobs = new Map<AbortController, Promise<unknown>>();
  let isClosed = false;

  function run<Result>(
    queue: typeof foreground,
    source: string,
    work: (job: DecodeJob) => Promise<Result>,
  ): Promise<Result> {
    const stop = new AbortController();
    const result = queue.enqueue(async () => {
      if (isClosed) throw new Error("The decoder has been closed.");
      const timer = setTimeout(
        () => stop.abort(new Error("Decoding ran past its time limit.")),
        queue.timeLimitMs,
      );
      try {
        return await work({
          engine,
          source,
          container: await readContainer(source),
          signal: stop.signal,
          isBackground: queue === background,
        });
      } catch (error) {
        throw stop.signal.aborted ? stop.signal.reason : error;
      } finally {
        clearTimeout(timer);
      }
    });
    jobs.set(stop, result);
    return result.finally(() => jobs.delete(stop));
  }

  return {
    engine,
    inspect: (source) =>
      run(foreground, source, (job) => inspect(job, maxSamples)),
    writePlaybackCopy: (source, target) =>
      run(foreground, source, (job) => writePlaybackCopy(job, target)),
    writeDataSaverCopy: (source, target) =>
      run(background, source, (job) => writeDataSaverCopy(job, target)),
    writeMeteringPcm: (source, target) =>
      run(foreground, source, (job) => writeMeteringPcm(job, target)),
    async close() {
      isClosed = true;
      for (const stop of jobs.keys()) {
        stop.abort(new Error("The decoder has been closed."));
      }
      await Promise.allSettled(jobs.values());
    },
  };
}
