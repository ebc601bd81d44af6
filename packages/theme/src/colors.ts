export type Hsl = readonly [hue: number, saturation: number, lightness: number];

/** The one palette: the app, the listening page and the widgets all read it. */
export const palette = {
  page: [313, 60, 1],
  card: [313, 60, 2],
  text: [313, 14, 97],
  muted: [283, 24, 8],
  "muted-text": [283, 11, 61],
  border: [313, 8, 14],
  primary: [313, 99, 74],
  "on-primary": [313, 99, 14],
  secondary: [283, 99, 74],
  "on-secondary": [283, 99, 14],
  accent: [343, 99, 74],
  "on-accent": [343, 99, 14],
  danger: [5, 91, 60],
  "on-danger": [5, 91, 6],
  unplayed: [283, 11, 40],
} as const satisfies Record<string, Hsl>;

export type ColorName = keyof typeof palette;
export type HexColor = `#${string}`;

export function hslToHex([hue, saturation, lightness]: Hsl): HexColor {
  const light = lightness / 100;
  const reach = (saturation / 100) * Math.min(light, 1 - light);
  const channels = [0, 8, 4].map((offset) => {
    const sector = (offset + hue / 30) % 12;
    const slope = Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    const byte = Math.round(255 * (light - reach * slope));
    return byte.toString(16).padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

/** Hex values, for SVG, icons and native views, which take no class names. */
export const colors = Object.fromEntries(
  Object.entries(palette).map(([name, hsl]) => [name, hslToHex(hsl)]),
) as Record<ColorName, HexColor>;

/** `--primary: 313 99% 74%` and so on, for `hsl(var(--primary) / alpha)`. */
export const cssVariables: Record<string, string> = Object.fromEntries(
  Object.entries(palette).map(([name, [hue, saturation, lightness]]) => [
    `--${name}`,
    `${hue} ${saturation}% ${lightness}%`,
  ]),
);
