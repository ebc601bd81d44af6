import { blend, withLightness } from "../color";
import { emblemPath } from "../emblems";
import { legibleOn } from "../palette";
import { backdrop, glow, MARGIN, SIDE, spread, tag, type Point } from "../svg";
import { typeset } from "../typeset";
import { byline, type Sketch } from "./sketch";

/** Soft fields of colour, the emblem in fine line, and an italic title. */
export function aura(sketch: Sketch): string {
  const { palette, reading, random } = sketch;
  const { low, middle, high, night, paper } = palette;
  const isPale = reading.light > -0.3;
  const ground = isPale ? blend(high, paper, 0.55) : blend(night, low, 0.3);
  const ink = legibleOn(ground, palette);
  const centre: Point = [SIDE / 2, 410];
  const turn = random.between(0, 2 * Math.PI);
  const fields = [
    middle,
    isPale ? high : low,
    withLightness(palette.lead, 0.55, 0.8),
    middle,
  ];
  const clouds = fields.map((color, index) => {
    const angle = turn + (index * Math.PI) / 2;
    const reach = random.between(190, 300);
    return glow(
      `field${index}`,
      [
        centre[0] + 1.3 * reach * Math.cos(angle),
        350 + 0.7 * reach * Math.sin(angle),
      ],
      [random.between(440, 640), random.between(380, 480)],
      color,
      0.95,
    );
  });
  const echoes = spread(7, (t) =>
    tag("path", {
      d: emblemPath(sketch.emblem, centre, 190 + 110 * t),
      fill: "none",
      stroke: paper,
      "stroke-width": t === 0 ? 4 : 1.3,
      "stroke-linejoin": "round",
      opacity: t === 0 ? 1 : 0.7 * (1.15 - t),
    }),
  );
  const title = typeset(sketch.title, {
    face: "italic",
    fill: ink,
    size: 132,
    tracking: -0.015,
    leading: 0.92,
    x: SIDE / 2,
    y: 800,
    anchor: [0.5, 0.5],
    width: SIDE - 2 * MARGIN,
    height: 135,
  });
  return [
    backdrop(ground),
    ...clouds,
    glow("core", centre, [380, 380], low, 0.92),
    ...echoes,
    title,
    byline(sketch, ink, { x: SIDE / 2, y: SIDE - MARGIN, anchor: [0.5, 1] }),
  ].join("");
}
