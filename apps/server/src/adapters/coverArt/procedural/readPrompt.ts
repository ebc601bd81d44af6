import { foldForSearch } from "@mixver/contract/search";

import type { Color } from "./color";
import type { EmblemName } from "./emblems";
import {
  COLOR_SYNONYMS,
  COLORS,
  MOODS,
  MOTIFS,
  type ColorName,
  type Ground,
  type Meaning,
  type Weather,
} from "./vocabulary";

export interface PromptReading {
  /** The colours that the prompt names, and those that it only suggests. */
  named: Color[];
  suggested: Color[];
  emblems: EmblemName[];
  ground?: Ground;
  weather?: Weather;
  light: number;
  vividness: number;
  energy: number;
}

const NEGATIONS = ["no", "not", "without", "avoid"];
const SHADES = new Map([
  ["dark", -0.16],
  ["deep", -0.12],
  ["light", 0.14],
  ["pale", 0.18],
]);
const MEANINGS = new Map(
  [...MOTIFS, ...MOODS].flatMap((meaning) =>
    meaning.words.split(" ").map((word) => [word, meaning] as const),
  ),
);
const COLOR_WORDS = new Map(
  (Object.keys(COLORS) as ColorName[]).flatMap((name) =>
    [name, ...(COLOR_SYNONYMS[name]?.split(" ") ?? [])].map(
      (word) => [word, COLORS[name] as Color] as const,
    ),
  ),
);

/** Picks out the English words for colours, moods and motifs. */
export function readPrompt(prompt: string): PromptReading {
  const words = foldForSearch(prompt).match(/[\p{L}\d]+/gu) ?? [];
  const named = new Map<Color, Color>();
  const refused = new Set<Color>();
  const meanings = new Set<Meaning>();
  words.forEach((word, index) => {
    const before = words[index - 1] ?? "";
    const color = lookUp(COLOR_WORDS, word);
    const meaning = lookUp(MEANINGS, word);
    if (NEGATIONS.includes(before)) {
      if (color) refused.add(color);
    } else if (color) {
      named.set(color, shade(color, SHADES.get(before) ?? 0));
    } else if (meaning) {
      meanings.add(meaning);
    }
  });

  const found = [...meanings];
  const scale = (name: "light" | "vividness" | "energy"): number =>
    Math.tanh(found.reduce((sum, meaning) => sum + (meaning[name] ?? 0), 0));
  const motifsFirst = [
    ...found.filter((meaning) => MOTIFS.includes(meaning)),
    ...found,
  ];
  const suggested = motifsFirst.flatMap(({ colors = [] }) =>
    colors.map((name): Color => COLORS[name]),
  );
  return {
    named: [...named.values()],
    suggested: [...new Set(suggested)].filter((color) => !refused.has(color)),
    emblems: [...new Set(found.flatMap(({ emblem }) => emblem ?? []))],
    ground: found.find(({ ground }) => ground)?.ground,
    weather: found.find(({ weather }) => weather)?.weather,
    light: scale("light"),
    vividness: scale("vividness"),
    energy: scale("energy"),
  };
}

function lookUp<Value>(
  table: Map<string, Value>,
  word: string,
): Value | undefined {
  return (
    table.get(word) ??
    table.get(word.replace(/s$/, "")) ??
    table.get(word.replace(/(?<=ch|x)es$/, ""))
  );
}

function shade([lightness, chroma, hue]: Color, change: number): Color {
  return [Math.max(0.2, Math.min(0.94, lightness + change)), chroma, hue];
}
