import { foldForSearch } from "./search";

const KEY = /^([a-g])[ -]?(#|b|sharp|flat)?[ -]?(m|min|minor|maj|major)?\.?$/;

const SAME_PITCH = [
  ["C#", "Db"],
  ["D#", "Eb"],
  ["F#", "Gb"],
  ["G#", "Ab"],
  ["A#", "Bb"],
  ["B", "Cb"],
  ["E", "Fb"],
  ["F", "E#"],
  ["C", "B#"],
];

interface Key {
  note: string;
  mode: "major" | "minor" | undefined;
}

function parseKey(text: string): Key | undefined {
  const [, letter, accidental, mode] = KEY.exec(foldForSearch(text)) ?? [];
  if (!letter) return undefined;
  const sign = accidental && (/#|sharp/.test(accidental) ? "#" : "b");
  return {
    note: letter.toUpperCase() + (sign ?? ""),
    mode: mode ? (mode.startsWith("maj") ? "major" : "minor") : undefined,
  };
}

/** "f#m" is "F# minor" and "Bb" is "Bb major"; other text is kept as typed. */
export function readKey(typed: string): string {
  const key = parseKey(typed);
  // A capital M is major on a chord chart and minor with Caps Lock on.
  if (!key || /M\.?$/.test(typed)) return typed;
  return `${key.note} ${key.mode ?? "major"}`;
}

/** Every stored key that the text can mean: "Gbm" is F# minor too. */
export function keySpellings(text: string): string[] {
  const key = parseKey(text);
  if (!key) return [];
  const notes = SAME_PITCH.find((pair) => pair.includes(key.note)) ?? [
    key.note,
  ];
  const modes = key.mode ? [key.mode] : ["major", "minor"];
  return notes.flatMap((note) => modes.map((mode) => `${note} ${mode}`));
}
