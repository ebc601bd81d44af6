import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { keySpellings, readKey } from "../musicalKey";
import { projectPatchSchema } from "../projects";
import { foldForSearch } from "../search";

const read = (fields) => projectPatchSchema.validateSync(fields);

describe("a typed key", () => {
  test.each([
    ["F♯m", "F# minor"],
    ["f#m", "F# minor"],
    ["F sharp minor", "F# minor"],
    [" F-Sharp\u00a0 Min. ", "F# minor"],
    ["Ｆ＃ｍ", "F# minor"],
    ["bm", "B minor"],
    ["Bb", "Bb major"],
    ["bbm", "Bb minor"],
    ["E♭ MAJOR", "Eb major"],
    ["Gb minor", "Gb minor"],
    ["Amaj", "A major"],
    ["c", "C major"],
    ["8A", "8A"],
    ["D dorian", "D dorian"],
    ["Am7", "Am7"],
    ["AM", "AM"],
    ["  ", null],
  ])("%j is stored as %j", (typed, stored) => {
    expect(read({ key: typed }).key).toBe(stored);
  });

  test("reads the same in the form and again on the server", () => {
    const piece = fc.constantFrom(..."abBFg#♭ -mM", "min", "major", "flat");
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 5 }), (typed) => {
        expect(readKey(readKey(typed))).toBe(readKey(typed));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test("is found by either name of its pitch", () => {
    expect(keySpellings("Gbm")).toEqual(["F# minor", "Gb minor"]);
    expect(keySpellings("d")).toEqual(["D major", "D minor"]);
    expect(keySpellings("dream")).toEqual([]);
  });
});

describe("a typed tempo", () => {
  test.each([
    ["128,5", 128.5],
    ["128.500", 128.5],
    ["128 bpm", 128],
    [" 128BPM\n", 128],
    ["BPM: 90", 90],
    ["１２８", 128],
    ["", null],
    [" ", null],
    [null, null],
    [20, 20],
    [300, 300],
  ])("%j is %j", (typed, stored) => {
    expect(read({ bpm: typed }).bpm).toBe(stored);
  });

  test.each([
    "128abc",
    "1e2",
    "0x80",
    "12 8",
    "-90",
    19.9,
    300.1,
    true,
    [[90]],
  ])("%j is refused", (bpm) => {
    expect(() => read({ bpm })).toThrow("BPM is a number from 20 to 300");
  });

  test("that is left out stays out of a patch", () => {
    expect(read({ title: "Tide" })).toEqual({ title: "Tide" });
  });
});

describe("search text", () => {
  test.each([
    ["Café  DEL\u00a0Mar", "cafe del mar"],
    ["SHYWOŁVE Søren Straße", "shywolve soren strasse"],
    ["İstanbul", "istanbul"],
    ["Don’t", "don't"],
    ["夜", "夜"],
  ])("%j is compared as %j", (text, folded) => {
    expect(foldForSearch(text)).toBe(folded);
  });

  test("is the same for composed and decomposed accents", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme" }), (text) => {
        expect(foldForSearch(text.normalize("NFD"))).toBe(
          foldForSearch(text.normalize("NFC")),
        );
      }),
      { seed: 1 },
    );
  });
});
