import { once } from "node:events";
import { availableParallelism } from "node:os";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { writeDataSaverCopy, writePlaybackCopy } from "../copies";
import { createDecoder } from "../createDecoder";
import { DECODER_LIMITS } from "../limits";

vi.mock("node:os");
vi.mock("../containers/readContainer");
vi.mock("../copies");

const COPIES = { writeDataSaverCopy, writePlaybackCopy };

beforeEach(() => {
  vi.useFakeTimers();
  for (const copy of Object.values(COPIES)) {
    vi.mocked(copy)
      .mockReset()
      .mockImplementation(async ({ signal }) => {
        await once(signal, "abort");
        signal.throwIfAborted();
      });
  }
});
afterEach(() => void vi.useRealTimers());

it.each([
  ["writePlaybackCopy", 1, 2, DECODER_LIMITS.jobMs],
  ["writePlaybackCopy", 64, 4, DECODER_LIMITS.jobMs],
  ["writeDataSaverCopy", 64, 1, DECODER_LIMITS.backgroundJobMs],
])(
  "%s on %i cores runs %i at once, each for up to %i ms",
  async (method, cores, atOnce, limitMs) => {
    vi.mocked(availableParallelism).mockReturnValue(cores);
    const decoder = await createDecoder({ engine: "wasm" });
    const faults: string[] = [];
    for (let count = 0; count <= atOnce; count++) {
      decoder[method]("in", "out").catch(({ message }) => faults.push(message));
    }

    await vi.advanceTimersByTimeAsync(limitMs - 1);
    expect(COPIES[method]).toHaveBeenCalledTimes(atOnce);
    expect(faults).toEqual([]);

    await vi.advanceTimersByTimeAsync(1);
    expect(faults).toEqual(
      Array(atOnce).fill("Decoding ran past its time limit."),
    );
    expect(COPIES[method]).toHaveBeenCalledTimes(atOnce + 1);
    await decoder.close();
  },
);
