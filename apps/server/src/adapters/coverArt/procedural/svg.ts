import { along, toHex, type Color } from "./color";

/** Covers are drawn on a square of this many units. */
export const SIDE = 1000;
export const MARGIN = 64;

export type Point = readonly [x: number, y: number];
type Attributes = Record<string, string | number | Color>;

/** Users' text never comes here: titles are drawn as outlines. */
export function tag(
  name: string,
  attributes: Attributes,
  ...children: string[]
): string {
  const pairs = Object.entries(attributes).map(([key, value]) => {
    if (typeof value === "object") return `${key}="${toHex(value)}"`;
    return `${key}="${typeof value === "number" ? round(value, 3) : value}"`;
  });
  return `<${name} ${pairs.join(" ")}>${children.join("")}</${name}>`;
}

export function backdrop(fill: Color | string): string {
  return tag("rect", { width: SIDE, height: SIDE, fill });
}

export function polyline(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${round(x, 1)} ${round(y, 1)}`).join("L")}`;
}

/** `count` values of `make`, given evenly spaced fractions from 0 to 1. */
export function spread<Item>(
  count: number,
  make: (fraction: number, index: number) => Item,
): Item[] {
  return Array.from({ length: count }, (_, index) =>
    make(index / Math.max(1, count - 1), index),
  );
}

/** A gradient down the canvas, to fill with as `url(#id)`. */
export function fade(
  id: string,
  [y1, y2]: readonly [top: number, bottom: number],
  colors: readonly Color[],
): string {
  return tag(
    "linearGradient",
    { id, gradientUnits: "userSpaceOnUse", x1: 0, x2: 0, y1, y2 },
    ...spread(16, (offset) =>
      tag("stop", { offset, "stop-color": along(colors, offset) }),
    ),
  );
}

/** A patch of light with no edge. A blur would take seconds at full size. */
export function glow(
  id: string,
  [cx, cy]: Point,
  [rx, ry]: Point,
  color: Color,
  opacity = 1,
): string {
  const stops = spread(14, (offset) =>
    tag("stop", {
      offset,
      "stop-color": color,
      "stop-opacity": (opacity * (1 + Math.cos(Math.PI * offset))) / 2,
    }),
  );
  return (
    tag("radialGradient", { id }, ...stops) +
    tag("ellipse", { cx, cy, rx, ry, fill: `url(#${id})` })
  );
}

function round(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
