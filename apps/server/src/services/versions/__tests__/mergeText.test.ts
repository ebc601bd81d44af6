import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { mergeText } from "../mergeText";

const text = fc.string({ unit: fc.constantFrom("a", "b", "$&", " ", "\n") });
const seeded = { seed: 12, numRuns: 2000 };

describe("mergeText", () => {
  it("takes an edit that started from the stored text, or names no start", () => {
    expect(mergeText("kick", "kick up", "kick")).toBe("kick up");
    expect(mergeText("kick", "", "kick")).toBe("");
    expect(mergeText("kick", "bass")).toBe("bass");
  });

  it("keeps both texts when another device wrote meanwhile", () => {
    fc.assert(
      fc.property(text, text, text, (base, theirs, mine) => {
        fc.pre(theirs !== base && mine !== base);
        const merged = mergeText(theirs, mine, base);
        expect(merged).toContain(theirs);
        expect(merged).toContain(mine);
      }),
      seeded,
    );
  });

  it("changes nothing when an edit is replayed", () => {
    fc.assert(
      fc.property(text, text, text, text, (base, first, second, mine) => {
        const stored = mergeText(first, second, base);
        const merged = mergeText(stored, mine, base);
        expect(mergeText(merged, mine, base)).toBe(merged);
      }),
      seeded,
    );
  });

  it("does not take a word inside another sentence for the same text", () => {
    expect(mergeText("not ok", "ok", "?")).toMatch(/^not ok\n.*\nok$/s);
  });

  it("lets each device go on editing its own section", () => {
    let stored = mergeText("theirs", "mine 1", "start");
    stored = mergeText(stored, "mine $& 2", "mine 1");
    stored = mergeText(stored, "theirs 2", "theirs");
    expect(stored).toBe(mergeText("theirs 2", "mine $& 2", "start"));
    expect(mergeText(stored, "", "mine $& 2")).toBe("theirs 2");
  });
});
