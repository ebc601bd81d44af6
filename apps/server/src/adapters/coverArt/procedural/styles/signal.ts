import { blend, withLightness } from "../color";
import { crossings } from "../emblems";
import {
  backdrop,
  fade,
  MARGIN,
  polyline,
  SIDE,
  spread,
  tag,
  type Point,
} from "../svg";
import { typeset } from "../typeset";
import { byline, type Sketch } from "./sketch";

const FIELD = { top: 84, bottom: 790, lines: 52, radius: 318 };
const EDGE = 16;

/** Scan lines on black that swell where they cross the emblem. */
export function signal(sketch: Sketch): string {
  const { palette, reading, random } = sketch;
  const { top, bottom, lines, radius } = FIELD;
  const emblem = sketch.reading.emblems[1] ?? sketch.emblem;
  const gap = (bottom - top) / (lines - 1);
  const sway = random.wobble(620, 2);
  const slant = random.pick([-0.8, 0.8]);
  const unrest = 1 + reading.energy;

  const ribbons = spread(lines, (t) => {
    const y = top + (bottom - top) * t;
    const edges = crossings(emblem, (y - (top + bottom) / 2) / radius).map(
      (x) => SIDE / 2 + x * radius,
    );
    const jitter = random.wobble(70, 2);
    const spine = spread(220, (along) => {
      const x = MARGIN + (SIDE - 2 * MARGIN) * along;
      const swell = insideness(edges, x);
      const drift =
        (6 + 7 * unrest) * sway(x + slant * y) + unrest ** 2 * 0.6 * jitter(x);
      return { x, y: y + drift - 5 * swell, half: 0.55 + 0.36 * gap * swell };
    });
    return polyline([
      ...spine.map(({ x, y, half }): Point => [x, y - half]),
      ...spine.map(({ x, y, half }): Point => [x, y + half]).reverse(),
    ]);
  });
  const title = typeset(sketch.title.toUpperCase(), {
    face: "mono",
    fill: palette.paper,
    size: 58,
    tracking: 0.02,
    x: MARGIN,
    y: 895,
    anchor: [0, 1],
    width: SIDE - 2 * MARGIN,
    height: 66,
  });
  const { low, middle, high, night } = palette;
  return [
    backdrop(withLightness(night, 0.14)),
    fade(
      "ink",
      [top + 60, bottom],
      [high, middle, withLightness(blend(middle, low, 0.8), 0.52, 0.7)],
    ),
    tag("path", { d: ribbons.join("Z"), fill: "url(#ink)" }),
    title,
    byline(sketch, high, {
      face: "mono",
      tracking: 0.1,
      x: MARGIN + 2,
      y: 920,
    }),
  ].join("");
}

/** 1 within the emblem, 0 outside it, and a smooth step at its edge. */
function insideness(edges: number[], x: number): number {
  return edges.reduce((sum, edge, index) => {
    const step = (1 + Math.tanh((3 * (x - edge)) / EDGE)) / 2;
    return sum + (index % 2 === 0 ? step : -step);
  }, 0);
}
