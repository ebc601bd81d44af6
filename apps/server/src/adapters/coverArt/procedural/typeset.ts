import type { Font, Glyph } from "opentype.js";

import type { Color } from "./color";
import { settableWords, type Face } from "./fonts";
import { tag } from "./svg";

export interface TextBox {
  face: Face;
  fill: Color;
  /** The largest size; the text wraps and shrinks until it fits the box. */
  size: number;
  x: number;
  y: number;
  width: number;
  height: number;
  /** Which point of the block is at x and y: 0 start, 0.5 middle, 1 end. */
  anchor?: readonly [x: number, y: number];
  /** In ems, like `leading`. */
  tracking?: number;
  leading?: number;
}

interface Line {
  glyphs: { glyph: Glyph; at: number }[];
  width: number;
}

const CAP_HEIGHT = 0.7;
const WORD_PIECE = /.{1,26}/gu;

/** Text as outlines, so that no font of the system is ever needed. */
export function typeset(text: string, box: TextBox): string {
  const { anchor = [0, 0], tracking = 0, leading = 1.15 } = box;
  const { font, words } = settableWords(text, box.face);
  const pieces = words.flatMap((word) => word.match(WORD_PIECE) ?? []);
  const shape = (line: string): Line => shapeLine(font, line, tracking);
  const heightOf = (lines: unknown[]): number =>
    CAP_HEIGHT + (lines.length - 1) * leading;
  if (pieces.length === 0) return "";

  const widths = pieces.map((piece) => shape(`${piece} `).width);
  const wrapAt = (measure: number): string[] => wrap(pieces, widths, measure);
  let size = Math.min(box.size, box.width / Math.max(...widths));
  while (heightOf(wrapAt(box.width / size)) * size > box.height) size *= 0.96;
  // The narrowest measure that needs no more lines evens them out.
  let measure = box.width / size;
  const lineCount = wrapAt(measure).length;
  while (measure > 1 && wrapAt(measure * 0.96).length === lineCount) {
    measure *= 0.96;
  }

  const lines = wrapAt(measure).map(shape);
  const height = heightOf(lines) * size;
  const top = box.y - anchor[1] * height;
  const outlines = lines.flatMap(({ glyphs, width }, row) =>
    glyphs.map(({ glyph, at }) =>
      tag("path", {
        d: glyph.getPath(0, 0, font.unitsPerEm).toPathData(1),
        transform: [
          `translate(${box.x + (at - anchor[0] * width) * size}`,
          `${top + (CAP_HEIGHT + row * leading) * size})`,
          `scale(${size / font.unitsPerEm})`,
        ].join(" "),
      }),
    ),
  );
  return tag("g", { fill: box.fill }, ...outlines);
}

function wrap(words: string[], widths: number[], measure: number): string[] {
  const lines: string[][] = [];
  let used = Infinity;
  words.forEach((word, index) => {
    const width = widths[index]!;
    if (used + width > measure) {
      lines.push([]);
      used = 0;
    }
    lines.at(-1)!.push(word);
    used += width;
  });
  return lines.map((line) => line.join(" "));
}

function shapeLine(font: Font, text: string, tracking: number): Line {
  const glyphs: Line["glyphs"] = [];
  let at = 0;
  for (const character of text) {
    const glyph = font.charToGlyph(character);
    const previous = glyphs.at(-1)?.glyph;
    if (previous) {
      at += tracking + font.getKerningValue(previous, glyph) / font.unitsPerEm;
    }
    glyphs.push({ glyph, at });
    at += (glyph.advanceWidth ?? 0) / font.unitsPerEm;
  }
  return { glyphs, width: at };
}
