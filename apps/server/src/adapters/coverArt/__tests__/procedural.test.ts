import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { composeCovers } from "../procedural/composeCovers";
import { settableWords } from "../procedural/fonts";
import { readPrompt } from "../procedural/readPrompt";
import { typeset } from "../procedural/typeset";
import { COLORS, MOODS, MOTIFS } from "../procedural/vocabulary";

const brief = {
  prompt: "",
  title: "Night Drive",
  artistName: "Low Tide",
  seed: "1",
};
const covers = (changes) => composeCovers({ ...brief, ...changes });
const pixelsOf = (svg) => sharp(svg).resize(24).removeAlpha().raw().toBuffer();

async function meanColors(prompt) {
  return Promise.all(
    (await covers({ prompt })).map(async (svg) => {
      const sums = [0, 0, 0];
      (await pixelsOf(svg)).forEach(
        (value, index) => (sums[index % 3] += value),
      );
      return sums;
    }),
  );
}

describe("reading a prompt", () => {
  it("finds colours, motifs and moods in any case and in the plural", () => {
    expect(
      readPrompt("DARK, lonely Mountains; stars... Pink & golden, snow!"),
    ).toMatchObject({
      named: [COLORS.pink, COLORS.gold],
      emblems: ["peaks", "star", "snowflake"],
      ground: "mountains",
      weather: "snow",
      light: expect.toSatisfy((light) => light < -0.5),
    });
  });

  it("leaves out what is refused, and shades what is called pale", () => {
    const { named, suggested, emblems } = readPrompt(
      "fire, no red, without moon, pale blue",
    );
    expect(emblems).toEqual(["flame"]);
    expect(suggested).not.toContain(COLORS.red);
    expect(named).toHaveLength(1);
    expect(named[0][0]).toBeGreaterThan(COLORS.blue[0]);
  });

  it("reads pasted text like typed text", () => {
    expect(readPrompt("“Néon”\u00a0ｃｉｔｙ—pink")).toEqual(
      readPrompt("neon city pink"),
    );
  });

  it("gives each word one meaning", () => {
    const words = [...MOTIFS, ...MOODS].flatMap(({ words }) =>
      words.split(" "),
    );
    expect(new Set(words).size).toBe(words.length);
  });
});

describe("the covers", () => {
  it("are four, and clearly different", async () => {
    const pictures = await Promise.all(
      (await covers({ prompt: "sunset over the sea" })).map(pixelsOf),
    );
    expect(pictures).toHaveLength(4);
    for (const [index, one] of pictures.entries()) {
      for (const other of pictures.slice(index + 1)) {
        const difference = one.reduce(
          (sum, value, at) => sum + Math.abs(value - other[at]),
          0,
        );
        expect(difference / one.length).toBeGreaterThan(25);
      }
    }
  });

  it("take the prompt's colour and mood", async () => {
    for (const [red, , blue] of await meanColors("red"))
      expect(red).toBeGreaterThan(blue);
    for (const [red, , blue] of await meanColors("blue"))
      expect(blue).toBeGreaterThan(red);
    const brightness = async (prompt) =>
      (await meanColors(prompt)).flat().reduce((a, b) => a + b);
    expect(await brightness("bright green")).toBeGreaterThan(
      1.5 * (await brightness("midnight green")),
    );
  });

  it("repeat for a seed, and change with the seed and the title", async () => {
    const texts = async (changes) => (await covers(changes)).map(String);
    const first = await texts({});
    expect(await texts({})).toEqual(first);
    for (const changes of [{ seed: "2" }, { title: "Daybreak" }]) {
      for (const svg of await texts(changes)) expect(first).not.toContain(svg);
    }
  });

  it("are well formed for every motif, whatever the title holds", async () => {
    const titles = fc.sample(fc.string({ unit: "grapheme", maxLength: 120 }), {
      seed: 4,
      numRuns: MOTIFS.length,
    });
    for (const [index, { words }] of MOTIFS.entries()) {
      const title = `<script>&"${titles[index]}`;
      for (const svg of await covers({
        prompt: words,
        title,
        artistName: title,
      })) {
        expect(String(svg)).not.toMatch(/NaN|undefined|Infinity|<script|<text/);
        expect((await sharp(svg).metadata()).width).toBe(1000);
      }
    }
  });
});

describe("the title", () => {
  it.each([
    ["SHYWOŁVE #2 100%", "SHYWOŁVE #2 100%"],
    ["Cafe\u0301  noir", "Café noir"],
    ["Ночь в горах", "Ночь в горах"],
    ["Đêm Hà Nội", "Đêm Hà Nội"],
    ["Fire🔥 ❤️ song", "Fire song"],
    ["夜に駆ける (Demo)", "(Demo)"],
    ["夜", ""],
  ])("%s is set as “%s”, never with a box", (title, expected) => {
    const { font, words } = settableWords(title, "heavy");
    expect(words.join(" ")).toBe(expected);
    for (const character of words.join("")) {
      expect(font.charToGlyphIndex(character)).toBeGreaterThan(0);
    }
  });

  it.each(["I", "W".repeat(120), "On and on ".repeat(12)])(
    "stays within its box: %s",
    async (title) => {
      const box = {
        face: "heavy",
        fill: COLORS.white,
        size: 190,
        x: 100,
        y: 100,
        width: 800,
        height: 200,
      };
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1000 1000">${typeset(title, box)}</svg>`;
      const { info } = await sharp(Buffer.from(svg))
        .trim()
        .toBuffer({ resolveWithObject: true });
      expect(info.width).toBeLessThanOrEqual(800);
      expect(info.height).toBeLessThanOrEqual(205);
      expect(info.height).toBeGreaterThan(100);
    },
  );
});
