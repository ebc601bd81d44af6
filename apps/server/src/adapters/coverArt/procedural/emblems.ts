import { polyline, spread, type Point } from "./svg";

/** Closed outlines within −1 to 1; one inside another is a hole. */
type Shape = Point[][];

const TURN = 2 * Math.PI;
const { abs, cos, sin, PI } = Math;

function trace(point: (angle: number) => Point, count = 120): Point[] {
  return spread(count + 1, (fraction) => point(fraction * TURN));
}

function polar(radius: (angle: number) => number, count?: number): Point[] {
  return trace((a) => [radius(a) * sin(a), -radius(a) * cos(a)], count);
}

function arc([x, y]: Point, radius: number, from = 0, to = TURN): Point[] {
  return spread(97, (fraction) => {
    const angle = from + (to - from) * fraction;
    return [x + radius * cos(angle), y + radius * sin(angle)];
  });
}

function circle(radius: number): Point[] {
  return arc([0, 0], radius);
}

function rotate(points: Point[], angle: number): Point[] {
  return points.map(([x, y]) => [
    x * cos(angle) - y * sin(angle),
    x * sin(angle) + y * cos(angle),
  ]);
}

/** From "x y, x y, …". */
function corners(list: string): Point[] {
  return list.split(",").map((pair) => {
    const [x = 0, y = 0] = pair.trim().split(" ").map(Number);
    return [x, y];
  });
}

function mirrored(half: Point[]): Point[] {
  return [...half, ...half.map(([x, y]): Point => [-x, y]).reverse()];
}

function around(count: number, part: Point[]): Shape {
  return spread(count, (_, index) => rotate(part, (TURN * index) / count));
}

/** Rounds the corners off; one that is given twice stays sharp. */
function smoothed(points: Point[], rounds = 3): Point[] {
  if (rounds === 0) return points;
  const cut = points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length]!;
    return [0.25, 0.75].map((t): Point => [
      x + (nextX - x) * t,
      y + (nextY - y) * t,
    ]);
  });
  return smoothed(cut, rounds - 1);
}

/** A level band of the unit disc. */
function slice(top: number, bottom: number): Point[] {
  return mirrored(arc([0, 0], 1, Math.asin(top), Math.asin(bottom)));
}

function planetRing(): Point[] {
  const edge = (width: number, depth: number, overlap: number): Point[] =>
    arc([0, 0], 1, -overlap, PI + overlap).map(([x, y]) => [
      x * width,
      y * depth,
    ]);
  return [...edge(1.08, 0.3, 0.9), ...edge(0.86, 0.14, 0.65).reverse()];
}

function lens(width: number): Point[] {
  return trace((a) => [width * sin(a) * abs(sin(a)), -cos(a)]);
}

function swell(y: number): Point[] {
  const crest = spread(60, (t): Point => [
    2 * t - 1,
    y + 0.13 * sin(t * 2 * TURN),
  ]);
  return [
    ...crest,
    ...crest.map(([x, top]): Point => [x, top + 0.32]).reverse(),
  ];
}

// prettier-ignore
const EMBLEMS = {
  sun: [circle(0.5), ...around(28, corners("-0.02 -0.58, -0.05 -1, 0.05 -1, 0.02 -0.58"))],
  sunset: [slice(-1, 0.04), slice(0.1, 0.32), slice(0.41, 0.57), slice(0.68, 0.78), slice(0.9, 0.96)],
  moon: [rotate([...arc([0, 0], 0.95, 0.85, TURN - 0.85), ...arc([0.45, 0], 0.735, TURN - 1.328, 1.328)], -0.45)],
  star: [trace((a) => [sin(a) ** 3, cos(a) ** 3])],
  planet: [arc([0, 0], 0.62, PI - 0.12, TURN + 0.12), arc([0, 0], 0.62, 0.62, PI - 0.62), planetRing()].map((part) => rotate(part, -0.4)),
  waves: [swell(-0.74), swell(-0.16), swell(0.42)],
  peaks: [corners("-1 0.72, -0.22 -0.8, 0.24 0.08, 0.46 -0.3, 1 0.72")],
  towers: [corners("-0.95 0.9, -0.95 0, -0.6 0, -0.6 -0.45, -0.28 -0.45, -0.28 0.2, -0.16 0.2, -0.16 -0.7, 0.04 -1, 0.24 -0.7, 0.24 -0.05, 0.5 -0.05, 0.5 -0.35, 0.95 -0.2, 0.95 0.9")],
  pine: [mirrored(corners("0 -1, 0.42 -0.38, 0.2 -0.38, 0.62 0.16, 0.34 0.16, 0.8 0.7, 0.12 0.7, 0.12 1"))],
  leaf: [rotate(lens(0.5), 0.6), rotate(corners("0 -0.6, 0.03 0.8, -0.03 0.8"), 0.6)],
  flower: [polar((a) => 0.45 + 0.55 * abs(cos(4 * a)) ** 0.55, 320), circle(0.22)],
  flame: [smoothed(corners("0.05 -1, 0.05 -1, 0.05 -1, 0.12 -0.55, 0.5 -0.15, 0.42 0.12, 0.42 0.12, 0.66 -0.16, 0.66 -0.16, 0.82 0.45, 0.5 0.92, 0.2 1, 0.2 1, 0.36 0.6, 0 0.2, 0 0.2, -0.36 0.6, -0.2 1, -0.2 1, -0.56 0.9, -0.82 0.35, -0.5 -0.36, -0.5 -0.36, -0.42 -0.04, -0.42 -0.04, -0.36 -0.6"))],
  drop: [trace((a) => [0.88 * sin(a) * sin(a / 2), -0.97 * cos(a)])],
  bolt: [corners("0.3 -1, -0.62 0.16, -0.08 0.16, -0.3 1, 0.62 -0.2, 0.08 -0.2")],
  snowflake: [around(6, mirrored(corners("0.07 -0.12, 0.07 -0.5, 0.33 -0.69, 0.27 -0.8, 0.07 -0.66, 0.07 -0.92, 0 -1")).reverse()).flat()],
  heart: [trace((a) => [sin(a) ** 3, -(13 * cos(a) - 5 * cos(2 * a) - 2 * cos(3 * a) - cos(4 * a)) / 16 - 0.14])],
  eye: [rotate(lens(0.58), PI / 2), circle(0.44), circle(0.2)],
  prism: [corners("0 -0.9, 1 0.78, -1 0.78"), corners("0 -0.1, 0.38 0.42, -0.38 0.42")],
  rings: [circle(1), circle(0.72), circle(0.48), circle(0.16)],
} satisfies Record<string, Shape>;
export type EmblemName = keyof typeof EMBLEMS;

/** Path data, to fill by the even-odd rule. */
export function emblemPath(
  name: EmblemName,
  [centreX, centreY]: Point,
  radius: number,
): string {
  const placed = EMBLEMS[name].map((outline) =>
    outline.map(([x, y]): Point => [
      centreX + x * radius,
      centreY + y * radius,
    ]),
  );
  return placed.map((outline) => `${polyline(outline)}Z`).join("");
}

/** Where a level line enters and leaves the emblem, from left to right. */
export function crossings(name: EmblemName, y: number): number[] {
  return EMBLEMS[name]
    .flatMap((outline) =>
      outline.flatMap(([x1, y1], index) => {
        const [x2, y2] = outline[(index + 1) % outline.length]!;
        return y1 > y === y2 > y ? [] : x1 + ((y - y1) / (y2 - y1)) * (x2 - x1);
      }),
    )
    .sort((a, b) => a - b);
}
