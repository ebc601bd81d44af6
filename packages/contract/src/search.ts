// What Unicode does not decompose into a plain letter and an accent.
const PLAIN: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ς: "σ",
  "♯": "#",
  "♭": "b",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
};

/** Text as a search compares it: no case, no accents, single spaces. */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u200b-\u200f]|\ufe0f/g, "")
    .replace(/[^ -~]/g, (character) => PLAIN[character] ?? character)
    .replace(/\s+/g, " ")
    .trim();
}
