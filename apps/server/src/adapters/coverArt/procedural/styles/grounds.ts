import { along, blend, type Color } from "../color";
import { emblemPath } from "../emblems";
import { fade, glow, polyline, SIDE, spread, tag, type Point } from "../svg";
import type { Ground } from "../vocabulary";
import type { Sketch } from "./sketch";

export const HORIZON = 690;

interface Setting extends Sketch {
  /** The sky's colour at the horizon, which distant land fades into. */
  haze: Color;
  lightX: number;
}

/** Rows from far (depth 0) to near, each darker, with mist at its foot. */
function rows(
  { palette, haze }: Setting,
  count: number,
  draw: (depth: number, base: number) => string,
): string {
  const tones = [blend(haze, palette.middle, 0.85), palette.low, palette.night];
  return spread(count, (depth, index) => {
    const base = HORIZON + 240 * depth;
    const tone = along(tones, 0.12 + 0.88 * depth);
    const mist = along(tones, 0.88 * depth - 0.05);
    return (
      fade(
        `row${index}`,
        [base - 70, base + 130],
        [tone, depth < 1 ? mist : tone],
      ) + tag("g", { fill: `url(#row${index})` }, draw(depth, base))
    );
  }).join("");
}

function land(height: (x: number) => number): string {
  const ridge = spread(201, (t): Point => [t * SIDE, height(t * SIDE)]);
  return tag("path", { d: `${polyline(ridge)}V${SIDE}H0Z` });
}

function rolling(setting: Setting, wavelength: number, rise: number): string {
  return rows(setting, 5, (_, base) => {
    const curve = setting.random.wobble(wavelength, 2);
    return land((x) => base + rise * curve(x));
  });
}

function mountains(setting: Setting): string {
  const { random } = setting;
  return rows(setting, 5, (depth, base) => {
    const range = random.wobble(900, 2);
    const crags = random.wobble(130, 4);
    const rise = 330 - 170 * depth;
    return land(
      (x) => base + rise * (Math.abs(range(x)) - 0.42) + 15 * crags(x),
    );
  });
}

function forest(setting: Setting): string {
  const { random } = setting;
  return rows(setting, 4, (depth, base) => {
    const curve = random.wobble(1100, 2);
    const floor = (x: number): number => base + 30 + 55 * curve(x);
    const trees = spread(Math.round(60 - 44 * depth), (t) => {
      const x = t * SIDE + random.between(-14, 14);
      const radius = (26 + 62 * depth) * random.between(0.6, 1.25);
      return tag("path", {
        d: emblemPath("pine", [0, floor(x) - 0.55 * radius], radius),
        transform: `translate(${x}) scale(0.6 1)`,
      });
    });
    return land(floor) + trees.join("");
  });
}

function city(setting: Setting): string {
  const { random, palette } = setting;
  return rows(setting, 3, (depth, base) => {
    const parts: string[] = [];
    for (let x = -20; x < SIDE;) {
      const width = 14 * Math.round(random.between(3, 5.5 + 3 * depth)) + 8;
      const y = base + 30 - random.between(0.1, 1) ** 2 * 230;
      parts.push(tag("rect", { x, y, width: width + 1, height: SIDE }));
      if (random.chance(0.2)) {
        parts.push(
          tag("rect", { x: x + width / 2, y: y - 40, width: 3, height: 41 }),
        );
      }
      for (let top = y + 16; depth > 0 && top < SIDE; top += 20) {
        for (let left = x + 8; left < x + width - 8; left += 14) {
          if (!random.chance(0.16)) continue;
          const opacity = random.between(0.35, 1);
          const pane = { x: left, y: top, width: 6, height: 9 };
          parts.push(tag("rect", { ...pane, fill: palette.high, opacity }));
        }
      }
      x += width;
    }
    return parts.join("");
  });
}

function plain(colors: Color[]): string {
  return (
    fade("plain", [HORIZON, SIDE], colors) +
    tag("rect", { y: HORIZON, width: SIDE, height: SIDE, fill: "url(#plain)" })
  );
}

function sea({ palette, random, lightX }: Setting): string {
  const ripples = spread(260, (t, index) => {
    const isGlint = index % 2 === 0;
    const width = (20 + 130 * t) * random.between(0.3, 1.2);
    const reach = (70 + 110 * t) * random.between(0, 1);
    return tag("ellipse", {
      cx: isGlint
        ? lightX + random.between(-reach, reach)
        : random.between(0, SIDE),
      cy: HORIZON + 3 + (SIDE - HORIZON) * t ** 1.7,
      rx: width / 2,
      ry: 0.7 + 2.2 * t,
      fill: isGlint ? palette.high : palette.middle,
      opacity: isGlint ? 0.95 - 0.6 * t : 0.4,
    });
  });
  const shallows = blend(palette.low, palette.middle, 0.45);
  return plain([shallows, palette.low, palette.night]) + ripples.join("");
}

function grid({ palette }: Setting): string {
  const rails = spread(33, (t) =>
    polyline([
      [SIDE / 2 + (t - 0.5) * 1100, HORIZON],
      [SIDE / 2 + (t - 0.5) * 6400, SIDE],
    ]),
  );
  const ties = spread(11, (t) => `M0 ${HORIZON + 330 * t ** 2.2}H${SIDE}`);
  const d = [...rails, ...ties].join("");
  return (
    plain([palette.low, palette.night, palette.night]) +
    tag("path", {
      d,
      stroke: palette.middle,
      "stroke-width": 9,
      opacity: 0.18,
    }) +
    tag("path", { d, stroke: palette.middle, "stroke-width": 2.2 }) +
    glow("skyline", [SIDE / 2, HORIZON], [800, 46], palette.high, 0.7)
  );
}

function horizon({ palette }: Setting): string {
  const globe = { cx: SIDE / 2, cy: 2000, r: 1210 };
  return (
    fade("globe", [780, SIDE], [palette.low, palette.night]) +
    tag("circle", { ...globe, r: globe.r + 4, fill: palette.high }) +
    tag("circle", { ...globe, fill: "url(#globe)" })
  );
}

export const GROUNDS: Record<Ground, (setting: Setting) => string> = {
  hills: (setting) => rolling(setting, 950, 70),
  dunes: (setting) => rolling(setting, 1500, 125),
  mountains,
  forest,
  city,
  sea,
  grid,
  horizon,
};
