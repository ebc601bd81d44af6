import type { Color } from "./color";
import type { EmblemName } from "./emblems";

export const COLORS = {
  red: [0.58, 0.22, 27],
  crimson: [0.48, 0.19, 18],
  burgundy: [0.36, 0.13, 10],
  coral: [0.72, 0.17, 32],
  peach: [0.85, 0.09, 55],
  orange: [0.72, 0.19, 50],
  rust: [0.53, 0.14, 42],
  brown: [0.42, 0.07, 55],
  amber: [0.8, 0.16, 72],
  gold: [0.83, 0.15, 86],
  yellow: [0.9, 0.17, 98],
  cream: [0.93, 0.045, 88],
  olive: [0.56, 0.1, 115],
  lime: [0.87, 0.21, 128],
  green: [0.58, 0.15, 150],
  sage: [0.75, 0.06, 145],
  emerald: [0.48, 0.11, 165],
  mint: [0.88, 0.1, 168],
  turquoise: [0.68, 0.12, 190],
  cyan: [0.84, 0.14, 205],
  azure: [0.76, 0.12, 238],
  blue: [0.53, 0.19, 258],
  navy: [0.32, 0.11, 264],
  indigo: [0.4, 0.18, 280],
  purple: [0.48, 0.22, 303],
  lavender: [0.8, 0.1, 298],
  magenta: [0.63, 0.27, 340],
  pink: [0.76, 0.17, 355],
  black: [0.2, 0, 0],
  grey: [0.6, 0, 0],
  silver: [0.8, 0.008, 250],
  white: [0.96, 0, 0],
} as const satisfies Record<string, Color>;
export type ColorName = keyof typeof COLORS;

export const COLOR_SYNONYMS: Partial<Record<ColorName, string>> = {
  red: "scarlet cherry vermilion",
  crimson: "blood ruby",
  burgundy: "maroon wine",
  coral: "salmon",
  peach: "apricot",
  orange: "tangerine",
  rust: "copper terracotta bronze",
  brown: "sepia coffee chocolate",
  amber: "honey ochre",
  gold: "golden mustard",
  yellow: "lemon",
  cream: "beige ivory tan",
  emerald: "jade",
  turquoise: "aquamarine petrol teal aqua",
  blue: "cobalt sapphire",
  purple: "violet plum",
  lavender: "lilac mauve",
  magenta: "fuchsia",
  pink: "blush",
  black: "charcoal monochrome noir",
  grey: "gray greyscale grayscale",
  silver: "chrome",
};

export type Ground =
  | "hills"
  | "mountains"
  | "sea"
  | "city"
  | "dunes"
  | "forest"
  | "grid"
  | "horizon";
export type Weather = "rain" | "snow" | "clouds";

/** What a word brings to a cover. The three scales run from −1 to 1. */
export interface Meaning {
  words: string;
  colors?: ColorName[];
  emblem?: EmblemName;
  ground?: Ground;
  weather?: Weather;
  light?: number;
  vividness?: number;
  energy?: number;
}

// prettier-ignore
export const MOTIFS: Meaning[] = [
  { words: "sunset sunrise dusk dawn sundown twilight", emblem: "sunset", colors: ["coral", "gold", "purple"] },
  { words: "sun sunny sunshine sunlight summer", emblem: "sun", light: 1, colors: ["orange", "yellow", "turquoise"] },
  { words: "moon moonlight moonlit lunar crescent", emblem: "moon", light: -1, colors: ["navy", "azure", "cream"] },
  { words: "star starry starlight constellation sparkle glitter", emblem: "star", light: -1, colors: ["indigo", "lavender", "gold"] },
  { words: "space planet galaxy cosmic cosmos orbit nebula universe astronaut", emblem: "planet", ground: "horizon", light: -1, colors: ["indigo", "magenta", "peach"] },
  { words: "ocean sea wave beach surf lake river water tide coast island underwater", emblem: "waves", ground: "sea", colors: ["turquoise", "navy", "peach"] },
  { words: "mountain peak alpine cliff summit valley volcano", emblem: "peaks", ground: "mountains", colors: ["blue", "peach", "navy"] },
  { words: "city skyline street urban downtown building skyscraper rooftop town", emblem: "towers", ground: "city", colors: ["indigo", "coral", "amber"] },
  { words: "desert dune sand canyon western", emblem: "sun", ground: "dunes", colors: ["rust", "amber", "cream"] },
  { words: "forest tree wood pine woodland cabin", emblem: "pine", ground: "forest", colors: ["emerald", "sage", "cream"] },
  { words: "leaf leaves jungle plant nature botanical tropical meadow field", emblem: "leaf", ground: "hills", colors: ["emerald", "lime", "green"] },
  { words: "autumn fall harvest", emblem: "leaf", colors: ["rust", "amber", "burgundy"] },
  { words: "flower floral bloom blossom rose petal garden daisy daisies spring wildflower", emblem: "flower", ground: "hills", colors: ["pink", "green", "cream"] },
  { words: "fire flame burning burn ember blaze inferno candle campfire", emblem: "flame", energy: 0.5, colors: ["red", "amber", "burgundy"] },
  { words: "rain rainy tear crying drizzle raindrop", emblem: "drop", weather: "rain", colors: ["navy", "azure", "silver"] },
  { words: "storm stormy thunder lightning electric thunderstorm", emblem: "bolt", weather: "rain", energy: 1, colors: ["indigo", "yellow", "grey"] },
  { words: "snow snowy winter ice icy frozen frost arctic", emblem: "snowflake", weather: "snow", colors: ["azure", "white", "navy"] },
  { words: "cloud cloudy sky fog foggy mist misty smoke haze hazy", weather: "clouds", colors: ["azure", "lavender", "peach"] },
  { words: "love heart heartbreak romance romantic kiss lover valentine", emblem: "heart", colors: ["red", "pink", "burgundy"] },
  { words: "eye vision gaze psychedelic trippy surreal", emblem: "eye", colors: ["purple", "orange", "lime"] },
  { words: "road highway drive driving car", emblem: "sunset", ground: "grid" },
  { words: "synthwave vaporwave 80s grid cyberpunk futuristic", emblem: "sunset", ground: "grid", light: -1, colors: ["magenta", "cyan", "indigo"] },
  { words: "diamond crystal prism geometric triangle pyramid glass", emblem: "prism", colors: ["blue", "coral", "cream"] },
  { words: "vinyl record circle ring spiral disco echo ripple", emblem: "rings" },
];

// prettier-ignore
export const MOODS: Meaning[] = [
  { words: "dark night midnight nocturnal shadow gothic haunted ominous", light: -1 },
  { words: "bright day daylight morning airy", light: 1 },
  { words: "sad lonely melancholy melancholic moody somber sombre grief", light: -0.6, vividness: -0.6, energy: -0.6, colors: ["navy", "azure", "silver"] },
  { words: "happy joy joyful playful fun cheerful upbeat pop", light: 1, vividness: 0.6, energy: 0.5, colors: ["yellow", "pink", "blue"] },
  { words: "calm quiet peaceful gentle minimal minimalist ambient still", vividness: -0.3, energy: -1, colors: ["sage", "cream", "turquoise"] },
  { words: "dream dreamy soft pastel ethereal", light: 1, vividness: -0.5, energy: -0.6, colors: ["lavender", "peach", "azure"] },
  { words: "angry aggressive rage heavy metal punk loud chaos chaotic gritty", light: -0.6, energy: 1, colors: ["red", "black", "white"] },
  { words: "neon club rave techno dance party", light: -1, vividness: 1, energy: 0.7, colors: ["magenta", "cyan", "indigo"] },
  { words: "bold vivid vibrant energetic colourful colorful", vividness: 1, energy: 0.6 },
  { words: "retro vintage nostalgic 70s lofi faded muted folk", vividness: -0.5, colors: ["rust", "gold", "emerald"] },
  { words: "warm cozy cosy soul", colors: ["orange", "gold", "burgundy"] },
  { words: "cold cool", colors: ["blue", "cyan", "navy"] },
  { words: "jazz smoky elegant luxury", light: -0.6, colors: ["navy", "gold", "blue"] },
];

/** For a prompt that suggests no colour at all. */
export const SPARE_PALETTES: ColorName[][] = [
  ["coral", "navy", "cream"],
  ["emerald", "pink", "gold"],
  ["blue", "orange", "peach"],
  ["purple", "amber", "pink"],
  ["turquoise", "red", "cream"],
];
