import { emblemPath } from "../emblems";
import { glow, SIDE, spread, tag } from "../svg";
import type { Weather } from "../vocabulary";
import type { Sketch } from "./sketch";

export function meadow({ random, palette }: Sketch): string {
  return spread(46, (nearness) => {
    const radius = 9 + 46 * nearness ** 3;
    const x = random.between(0, SIDE);
    const y = 790 + 150 * nearness + random.between(-45, 30);
    return (
      tag("path", {
        d: `M${x} ${y}Q${x} ${SIDE} ${x + random.between(-40, 40)} 1100`,
        fill: "none",
        stroke: palette.low,
        "stroke-width": 1 + 3 * nearness,
      }) +
      tag("path", {
        d: emblemPath("flower", [x, y], radius),
        fill: random.pick([palette.high, palette.middle, palette.paper]),
      }) +
      tag("circle", { cx: x, cy: y, r: radius / 4, fill: palette.low })
    );
  }).join("");
}

export function specks(
  { random, palette }: Sketch,
  count: number,
  radius: number,
  bottom: number,
): string {
  return spread(count, () =>
    tag("circle", {
      cx: random.between(0, SIDE),
      cy: random.between(0, bottom),
      r: radius * random.between(0.55, 1) ** 2,
      fill: palette.paper,
      opacity: random.between(0.25, 0.9),
    }),
  ).join("");
}

export const WEATHER: Record<Weather, (sketch: Sketch) => string> = {
  snow: (sketch) => specks(sketch, 320, 4, SIDE),
  rain: ({ random, palette }) =>
    spread(260, () => {
      const length = random.between(25, 80);
      const start = `${random.between(0, 1050)} ${random.between(-40, SIDE)}`;
      return tag("path", {
        d: `M${start}l${-0.22 * length} ${length}`,
        stroke: palette.paper,
        "stroke-width": 1.2,
        opacity: random.between(0.08, 0.36),
      });
    }).join(""),
  clouds: ({ random, palette }) =>
    spread(9, (t, index) =>
      glow(
        `cloud${index}`,
        [random.between(0, SIDE), 370 + 290 * t],
        [random.between(220, 420), random.between(22, 50)],
        palette.paper,
        0.6,
      ),
    ).join(""),
};
