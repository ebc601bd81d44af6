import type { Color } from "../color";
import { emblemPath } from "../emblems";
import { backdrop, MARGIN, SIDE, tag } from "../svg";
import { typeset } from "../typeset";
import { byline, type Sketch } from "./sketch";

const TILE = 200;
const COLUMNS = SIDE / TILE;
const ROWS = 3;
// Drawn on a tile of 2 by 2 around the origin.
const QUIET_TILES = [
  "M-1 -1H1A2 2 0 0 1 -1 1Z",
  "M-1 -1A1 1 0 0 0 1 -1ZM-1 0A1 1 0 0 0 1 0Z",
  "M-1 1A2 2 0 0 1 1 -1A2 2 0 0 1 -1 1Z",
  "M-1 1V0A1 1 0 0 1 1 0V1Z",
];
const LOUD_TILES = [
  "M-1 -1H1L-1 1Z",
  "M-1 -1H1L0 0ZM-1 0H1L0 1Z",
  "M-1 -1H1V-0.6H-1ZM-1 -0.2H1V0.2H-1ZM-1 0.6H1V1H-1Z",
];

/** A modernist print: flat tiles around the emblem, and a heavy title. */
export function poster(sketch: Sketch): string {
  const { palette, reading, random } = sketch;
  const { night, low, middle, high, paper } = palette;
  const isBright = reading.light > 0.3;
  const [stock, ink] = reading.light < -0.3 ? [night, paper] : [paper, night];
  const inks = [low, middle, high, ...(isBright ? [] : [night])];
  const isTitleOnTop = random.chance(0.5);
  const top = isTitleOnTop ? SIDE - ROWS * TILE : 0;
  const hero = { column: random.pick([0, 1, 2, 3]), row: random.pick([0, 1]) };
  const accents = reading.emblems.filter((name) => name !== sketch.emblem);
  const grounds: Color[][] = [];

  function tile(
    column: number,
    row: number,
    span: number,
    ground: Color,
    d: string,
    turns = 0,
  ): string {
    const half = (span * TILE) / 2;
    const figures = inks.filter(
      (color) => Math.abs(color[0] - ground[0]) > 0.13,
    );
    const centre = `${column * TILE + half} ${top + row * TILE + half}`;
    return tag(
      "g",
      { transform: `translate(${centre}) scale(${half / 100})` },
      tag("rect", {
        x: -100,
        y: -100,
        width: 200,
        height: 200,
        fill: ground,
        "shape-rendering": "crispEdges",
      }),
      tag("path", {
        d,
        fill: span > 1 ? (ground === paper ? low : high) : random.pick(figures),
        "fill-rule": "evenodd",
        transform: turns > 0 ? `rotate(${90 * turns}) scale(100)` : "",
      }),
    );
  }

  const tiles: string[] = [];
  for (let row = 0; row < ROWS; row++) {
    const line: Color[] = [];
    for (let column = 0; column < COLUMNS; column++) {
      const neighbours = [line.at(-1), grounds.at(-1)?.[column]];
      const ground = random.pick(
        [low, middle, middle, high].filter(
          (color) => !neighbours.includes(color),
        ),
      );
      line.push(ground);
      const shapes = random.chance(0.3 + 0.6 * reading.energy)
        ? LOUD_TILES
        : QUIET_TILES;
      tiles.push(
        accents.length > 0 && random.chance(0.22)
          ? tile(
              column,
              row,
              1,
              ground,
              emblemPath(random.pick(accents), [0, 0], 72),
            )
          : tile(
              column,
              row,
              1,
              ground,
              random.pick(shapes),
              random.pick([1, 2, 3, 4]),
            ),
      );
    }
    grounds.push(line);
  }

  const textTop = isTitleOnTop ? 0 : ROWS * TILE;
  const title = typeset(sketch.title, {
    face: "heavy",
    fill: ink,
    size: 190,
    tracking: -0.03,
    leading: 0.95,
    x: MARGIN - 16,
    y: textTop + 56,
    width: SIDE - MARGIN,
    height: 226,
  });
  return [
    backdrop(stock),
    ...tiles,
    tile(
      hero.column,
      hero.row,
      2,
      isBright ? low : ink,
      emblemPath(sketch.emblem, [0, 0], 76),
    ),
    title,
    byline(sketch, ink, { x: MARGIN - 12, y: textTop + 360, anchor: [0, 1] }),
  ].join("");
}
