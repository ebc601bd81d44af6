import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { STALL_BUDGET_MS, watchStalls } from "../stalls";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function watched() {
  const audio = Object.assign(new EventTarget(), {
    seeking: false,
    currentTime: 10,
  });
  const onStall = vi.fn();
  watchStalls(audio, onStall);
  function waitFor(ms, end = "playing") {
    audio.dispatchEvent(new Event("waiting"));
    vi.advanceTimersByTime(ms);
    audio.dispatchEvent(new Event(end));
  }
  return { audio, onStall, waitFor };
}

test("short stalls add up to an offer", () => {
  const { onStall, waitFor } = watched();
  waitFor(STALL_BUDGET_MS / 2);
  waitFor(STALL_BUDGET_MS / 2 - 1);
  expect(onStall).not.toHaveBeenCalled();
  waitFor(1);
  expect(onStall).toHaveBeenCalledOnce();
});

test("the waits after seeks do not add up, but a long one counts", () => {
  const { audio, onStall, waitFor } = watched();
  audio.seeking = true;
  for (let seek = 0; seek < 20; seek++) waitFor(STALL_BUDGET_MS - 1);
  expect(onStall).not.toHaveBeenCalled();
  waitFor(STALL_BUDGET_MS);
  expect(onStall).toHaveBeenCalledOnce();
});

test("time spent paused is no stall", () => {
  const { onStall, waitFor } = watched();
  waitFor(100, "pause");
  vi.advanceTimersByTime(10 * STALL_BUDGET_MS);
  expect(onStall).not.toHaveBeenCalled();
});
