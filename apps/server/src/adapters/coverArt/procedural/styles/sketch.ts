import type { Color } from "../color";
import type { EmblemName } from "../emblems";
import type { Palette } from "../palette";
import type { Random } from "../random";
import type { PromptReading } from "../readPrompt";
import { typeset, type TextBox } from "../typeset";

/** What every style draws from. */
export interface Sketch {
  title: string;
  artistName: string;
  reading: PromptReading;
  palette: Palette;
  emblem: EmblemName;
  random: Random;
}

/** The artist's name, in small spaced capitals. */
export function byline(
  { artistName }: Sketch,
  fill: Color,
  place: Pick<TextBox, "x" | "y" | "anchor"> & Partial<TextBox>,
): string {
  return typeset(artistName.toUpperCase(), {
    face: "plain",
    size: 25,
    tracking: 0.2,
    width: 800,
    height: 30,
    fill,
    ...place,
  });
}
