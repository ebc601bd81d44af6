/** OKLCH, in which equal steps look equal and blends stay clean. */
export type Color = readonly [lightness: number, chroma: number, hue: number];

const GREY_CHROMA = 0.02;

/** Blends along the shorter way round the hue circle. */
export function blend(from: Color, to: Color, amount: number): Color {
  const fromHue = from[1] < GREY_CHROMA ? to[2] : from[2];
  const toHue = to[1] < GREY_CHROMA ? fromHue : to[2];
  const turn = ((((toHue - fromHue) % 360) + 540) % 360) - 180;
  // Distant hues meet in a duller colour, not in a rainbow.
  const sag = 1 - 2.4 * (turn / 180) ** 2 * amount * (1 - amount);
  return [
    from[0] + (to[0] - from[0]) * amount,
    (from[1] + (to[1] - from[1]) * amount) * sag,
    fromHue + turn * amount,
  ];
}

/** The colour at 0 to 1 along evenly spaced stops. */
export function along(stops: readonly Color[], position: number): Color {
  const scaled = Math.max(0, Math.min(1, position)) * (stops.length - 1);
  const index = Math.min(Math.floor(scaled), stops.length - 2);
  return blend(stops[index]!, stops[index + 1]!, scaled - index);
}

export function isYellow([, chroma, hue]: Color): boolean {
  return chroma > GREY_CHROMA && hue > 60 && hue < 110;
}

/** Darkened yellow is mud, so it leans to red as a painter's shadow would. */
export function withLightness(color: Color, low: number, high = low): Color {
  const [lightness, chroma, hue] = color;
  const target = Math.max(low, Math.min(high, lightness));
  const lean = isYellow(color) ? 160 * Math.max(0, lightness - target) : 0;
  return [target, chroma, hue - lean];
}

/** A colour that a screen cannot show loses chroma, and keeps its hue. */
export function toHex([lightness, chroma, hue]: Color): string {
  let channels = toLinearRgb(lightness, chroma, hue);
  for (let step = 19; step >= 0; step--) {
    if (channels.every((value) => value > -0.002 && value < 1.002)) break;
    channels = toLinearRgb(lightness, (chroma * step) / 20, hue);
  }
  const bytes = channels.map((value) => {
    const linear = Math.max(0, Math.min(1, value));
    const encoded =
      linear < 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
    return Math.round(255 * encoded);
  });
  return `#${Buffer.from(bytes).toString("hex")}`;
}

function toLinearRgb(lightness: number, chroma: number, hue: number): number[] {
  const a = chroma * Math.cos((hue * Math.PI) / 180);
  const b = chroma * Math.sin((hue * Math.PI) / 180);
  const long = (lightness + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (lightness - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (lightness - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return [
    4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short,
    -1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short,
    -0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short,
  ];
}
