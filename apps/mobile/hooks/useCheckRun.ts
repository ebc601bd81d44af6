import { useEffect, useState } from "react";

import type { VersionRef } from "@/lib/api/versionCache";
import { checkVersion } from "@/lib/masterCheck/checkVersion";

type CheckRun =
  | { status: "idle" }
  | { status: "running"; fraction: number }
  | { status: "failed"; error: unknown };

const STARTED: CheckRun = { status: "running", fraction: 0 };

/** One measurement at a time. Leaving the screen cancels it. */
export function useCheckRun(
  { id, projectId, number }: VersionRef,
  startsAtOnce: boolean,
): { run: CheckRun; start: () => void; cancel: () => void } {
  const [run, setRun] = useState<CheckRun>(
    startsAtOnce ? STARTED : { status: "idle" },
  );
  const isRunning = run.status === "running";

  useEffect(() => {
    if (!isRunning) return;
    const stop = new AbortController();
    const report = (next: CheckRun): void => {
      if (stop.signal.aborted) return;
      if (next.status !== "running") stop.abort();
      setRun(next);
    };
    checkVersion({ id, projectId, number }, stop.signal, (fraction) =>
      report({ status: "running", fraction }),
    ).then(
      () => report({ status: "idle" }),
      (error: unknown) => report({ status: "failed", error }),
    );
    return () => stop.abort();
  }, [isRunning, id, projectId, number]);

  return {
    run,
    start: () => setRun(STARTED),
    cancel: () => setRun({ status: "idle" }),
  };
}
