import { readFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, expect, it } from "vitest";

import { signUp } from "@mixver/testkit/client";
import {
  MIXVER,
  removeScratchFolders,
  scratchFolder,
  startServerProcess,
} from "@mixver/testkit/serverProcess";

import { shortWav } from "../../versions/__tests__/support";

afterAll(removeScratchFolders);

const CALLS = "execve,fsync,fdatasync,write,writev,pwrite64,pwritev,/^rename";

const STEPS: [name: string, call: RegExp][] = [
  ["write file", /^p?write\w*\(\d+<[^>]*original\.wav[^>]*>/],
  ["sync file", /^f(data)?sync\(\d+<[^>]*original\.wav[^>]*>\) += 0/],
  ["sync folder", /^fsync\(\d+<[^>]*\/media(\/\w+){3}>\) += 0/],
  ["sync database", /^f(data)?sync\(\d+<[^>]*mixver\.db-wal>\) += 0/],
  ["rename", /^rename.*original\.wav"/],
  ["answer created", /^write.*HTTP\/1\.1 201.*uploadStatus/],
  ["answer stored", /^write.*HTTP\/1\.1 204/],
  ["answer ready", /^write.*HTTP\/1\.1 200.*uploadStatus\\":\\"ready/],
];

/** The calls that matter, in the order in which they returned. */
function stepsIn(trace: string) {
  const begun = new Map<string, string>();
  return trace.split("\n").flatMap((line) => {
    const [, thread = "", text = ""] = /^(\d+) +(.*)/.exec(line) ?? [];
    if (text.endsWith("<unfinished ...>")) {
      begun.set(thread, text.replace(" <unfinished ...>", ""));
      return [];
    }
    const call = text.replace(/^<\.\.\. \w+ resumed>/, () =>
      begun.get(thread)!,
    );
    return STEPS.find(([, pattern]) => pattern.test(call))?.[0] ?? [];
  });
}

it("syncs the file, its folder and the database before it acknowledges", async () => {
  const tracePath = join(scratchFolder(), "trace");
  const server = await startServerProcess({
    command: [
      "strace",
      "-f",
      "-y",
      "-s2000",
      `-o${tracePath}`,
      `-etrace=${CALLS}`,
      ...MIXVER,
    ],
  });
  try {
    const me = await signUp(server.url);
    await me.upload((await me.createProject()).id, shortWav());
  } finally {
    // The trace begins with the server's own process id; strace ends with it.
    process.kill(parseInt(readFileSync(tracePath, "utf8")), "SIGTERM");
    await server.stop("SIGCONT");
  }

  const steps = stepsIn(readFileSync(tracePath, "utf8")).join(", ");
  const before = (answer: string) => steps.slice(0, steps.indexOf(answer));
  expect(steps).toMatch(/answer created.*answer stored.*answer ready/);
  expect(before("answer created")).toMatch(/sync folder.*sync database/);
  expect(before("answer stored")).toMatch(
    /write file, (sync database, )*sync file.*sync database/,
  );
  expect(before("answer ready")).toMatch(/rename.*sync folder.*sync database/);
  expect(steps).not.toMatch(/(answer stored|rename).*write file/);
});
