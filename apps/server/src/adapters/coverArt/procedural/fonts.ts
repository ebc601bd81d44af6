import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import opentype, { type Font } from "opentype.js";

// The build copies each file that is named like this into the package.
const require = createRequire(import.meta.url);
const FILES = {
  heavy:
    require.resolve("@expo-google-fonts/dm-sans/800ExtraBold/DMSans_800ExtraBold.ttf"),
  plain:
    require.resolve("@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf"),
  italic:
    require.resolve("@expo-google-fonts/crimson-pro/400Regular_Italic/CrimsonPro_400Regular_Italic.ttf"),
  mono: require.resolve("@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf"),
};
export type Face = keyof typeof FILES;

// Plex Mono has Cyrillic and Vietnamese, which DM Sans lacks.
const FALLBACK: Face = "mono";
const loaded = new Map<Face, Font>();

function load(face: Face): Font {
  let font = loaded.get(face);
  if (!font) {
    font = opentype.parse(new Uint8Array(readFileSync(FILES[face])).buffer);
    loaded.set(face, font);
  }
  return font;
}

interface Settable {
  font: Font;
  words: string[];
}

/** The words that can be set, and the font that sets the most of them. */
export function settableWords(text: string, face: Face): Settable {
  const wanted = wordsIn(load(face), text);
  const fallback = wordsIn(load(FALLBACK), text);
  const length = ({ words }: Settable): number => words.join("").length;
  return length(fallback) > length(wanted) ? fallback : wanted;
}

/**
 * A symbol that the font lacks is left out. So is a word with such a letter,
 * which would otherwise be misspelt.
 */
function wordsIn(font: Font, text: string): Settable {
  const has = (character: string): boolean =>
    font.charToGlyphIndex(character) > 0;
  const words = text
    .normalize("NFKC")
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .split(/\s+/)
    .map((word) => Array.from(word))
    .filter((word) => word.every((sign) => has(sign) || !/\p{L}/u.test(sign)))
    .map((word) => word.filter(has).join(""))
    .filter(Boolean);
  return { font, words };
}
