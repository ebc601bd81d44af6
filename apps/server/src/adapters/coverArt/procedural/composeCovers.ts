import { setImmediate as nextTurn } from "node:timers/promises";

import type { CoverBrief } from "../coverArtist";
import { choosePalette } from "./palette";
import { Random } from "./random";
import { readPrompt } from "./readPrompt";
import { aura } from "./styles/aura";
import { landscape } from "./styles/landscape";
import { poster } from "./styles/poster";
import { signal } from "./styles/signal";
import { SIDE, tag } from "./svg";

const STYLES = [landscape, poster, aura, signal];
const ABSTRACT_EMBLEMS = ["rings", "prism", "star", "sunset", "eye"] as const;

/** Composes covers from shapes and type. No model is involved. */
export async function composeCovers({
  prompt,
  title,
  artistName,
  seed,
}: CoverBrief): Promise<Buffer[]> {
  const random = new Random(seed);
  const reading = readPrompt(prompt);
  const palette = choosePalette(reading, random);
  const masters: Buffer[] = [];
  for (const style of STYLES) {
    await nextTurn();
    const emblem = reading.emblems[0] ?? random.pick(ABSTRACT_EMBLEMS);
    const svg = tag(
      "svg",
      { xmlns: "http://www.w3.org/2000/svg", viewBox: `0 0 ${SIDE} ${SIDE}` },
      style({ title, artistName, reading, palette, emblem, random }),
    );
    masters.push(Buffer.from(svg));
  }
  return masters;
}
