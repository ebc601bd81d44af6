import { blend, isYellow, withLightness, type Color } from "./color";
import type { Random } from "./random";
import type { PromptReading } from "./readPrompt";
import { COLORS, SPARE_PALETTES } from "./vocabulary";

export interface Palette {
  /** Three inks, far enough apart in lightness to print on one another. */
  low: Color;
  middle: Color;
  high: Color;
  /** The prompt's first real colour. */
  lead: Color;
  night: Color;
  paper: Color;
}

export function choosePalette(reading: PromptReading, random: Random): Palette {
  const inks = chooseInks(reading, random).map(
    ([lightness, chroma, hue]): Color => [
      lightness,
      chroma * (1 + 0.35 * reading.vividness),
      hue,
    ],
  );
  const [darkest, between, lightest] = inks.toSorted((a, b) => a[0] - b[0]) as [
    Color,
    Color,
    Color,
  ];
  const isPastel = reading.light > 0.5 && reading.vividness < 0;
  const low = withLightness(darkest, 0, isPastel ? 0.58 : 0.46);
  const high = withLightness(lightest, 0.8, 0.88);
  return {
    low,
    middle: withLightness(between, low[0] + 0.14, high[0] - 0.09),
    high,
    lead: inks.find(([, chroma]) => chroma > 0.03) ?? between,
    night: [0.17, Math.min(low[1], 0.04), low[2]],
    paper: [0.955, Math.min(high[1], 0.018), 85],
  };
}

/** Named colours are the whole scheme; one or two are filled out with kin. */
function chooseInks(
  { named, suggested }: PromptReading,
  random: Random,
): Color[] {
  const [first, second] = named;
  if (!first) {
    const spare = random.pick(SPARE_PALETTES).map((name) => COLORS[name]);
    return [...suggested, ...spare].slice(0, 3);
  }
  if (!second && isYellow(first))
    return [first, COLORS.orange, COLORS.burgundy];
  if (!second) {
    const turn = random.pick([-18, 18]);
    return [
      first,
      [first[0] > 0.55 ? 0.36 : 0.66, first[1] * 0.8, first[2] - turn],
      [first[0] > 0.8 ? 0.64 : 0.88, first[1] * 0.5, first[2] + turn],
    ];
  }
  const [darker, lighter] =
    first[0] < second[0] ? [first, second] : [second, first];
  const third: Color =
    darker[0] > 0.55
      ? withLightness(darker, 0.36)
      : lighter[0] < 0.75
        ? [0.9, lighter[1] * 0.4, lighter[2]]
        : blend(darker, lighter, darker[1] > 0.03 ? 0.25 : 0.65);
  return [first, second, named[2] ?? third];
}

export function legibleOn(ground: Color, palette: Palette): Color {
  return ground[0] > 0.66 ? palette.night : palette.paper;
}
