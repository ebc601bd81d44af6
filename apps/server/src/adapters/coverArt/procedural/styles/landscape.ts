import { blend, withLightness, type Color } from "../color";
import { emblemPath, type EmblemName } from "../emblems";
import { legibleOn } from "../palette";
import { backdrop, fade, glow, MARGIN, SIDE, tag, type Point } from "../svg";
import { typeset } from "../typeset";
import { meadow, specks, WEATHER } from "./details";
import { GROUNDS, HORIZON } from "./grounds";
import { byline, type Sketch } from "./sketch";

const SKY_EMBLEMS: EmblemName[] = [
  "moon",
  "planet",
  "heart",
  "bolt",
  "eye",
  "prism",
];

/** An illustrated view: sky, a light in it, and land in receding rows. */
export function landscape(sketch: Sketch): string {
  const { palette, reading, random } = sketch;
  const { night, low, middle, high, paper } = palette;
  const isDay = reading.light > 0.3;
  const isNight = reading.light < -0.3;
  const sky: [Color, ...Color[]] = isDay
    ? [withLightness(middle, 0.74, 0.8), high, blend(high, paper, 0.5)]
    : isNight
      ? [night, blend(night, low, 0.6), low, middle]
      : [blend(night, low, 0.75), low, middle, high];
  const ground =
    reading.ground ??
    random.pick(["hills", "mountains", "sea", "dunes"] as const);
  const lightX = ground === "grid" ? SIDE / 2 : random.pick([340, 500, 660]);
  const ink = legibleOn(sky[0], palette);
  const title = typeset(sketch.title.toUpperCase(), {
    face: "plain",
    fill: ink,
    size: 76,
    tracking: 0.16,
    leading: 1.25,
    x: SIDE / 2,
    y: 135,
    anchor: [0.5, 0],
    width: SIDE - 2 * MARGIN,
    height: 160,
  });
  return [
    fade("sky", [0, HORIZON + 30], sky),
    backdrop("url(#sky)"),
    isDay ? "" : specks(sketch, isNight ? 190 : 50, 1.9, 520),
    luminary(sketch, lightX, isDay),
    reading.weather === "clouds" ? WEATHER.clouds(sketch) : "",
    GROUNDS[ground]({ ...sketch, haze: sky.at(-1)!, lightX }),
    reading.emblems.includes("flower") ? meadow(sketch) : "",
    reading.weather && reading.weather !== "clouds"
      ? WEATHER[reading.weather](sketch)
      : "",
    byline(sketch, ink, { x: SIDE / 2, y: 76, anchor: [0.5, 0] }),
    title,
  ].join("");
}

function luminary(sketch: Sketch, x: number, isDay: boolean): string {
  const { palette, reading, random } = sketch;
  const emblem = reading.emblems.find((name) => SKY_EMBLEMS.includes(name));
  const radius = emblem ? 155 : random.between(135, 195);
  const centre: Point = [x, emblem ? 495 : HORIZON - radius * 0.8];
  const colors = isDay
    ? [withLightness(palette.middle, 0.62), palette.middle]
    : [palette.paper, palette.high];
  const fill = "url(#light)";
  return [
    glow(
      "halo",
      centre,
      [470, 420],
      isDay ? palette.paper : palette.high,
      0.42,
    ),
    fade("light", [centre[1] - radius, centre[1] + radius], colors),
    emblem
      ? tag("path", {
          d: emblemPath(emblem, centre, radius),
          fill,
          "fill-rule": "evenodd",
        })
      : tag("circle", { cx: x, cy: centre[1], r: radius, fill }),
  ].join("");
}
