import { readFileSync } from "node:fs";
import { join } from "node:path";

import { CHECKOUT } from "@mixver/testkit/serverProcess";

export const CORPUS = join(CHECKOUT, "../shared/audio");

const [columns, ...rows] = readFileSync(join(CORPUS, "MANIFEST.tsv"), "utf8")
  .trim()
  .split("\n")
  .map((line) => line.split("\t"));

/** Real programs' files, each with what a reference decoder makes of it. */
export const manifest = rows.map((row) =>
  Object.fromEntries(columns!.map((column, index) => [column, row[index]!])),
);
