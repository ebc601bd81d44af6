import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatIsrc, isrcField, upcField, upcWarning } from "../productCodes";

const separator = fc.constantFrom("", "", " ", "-", "–", "\u00a0", "\u200b");
const scattered = (codes) =>
  fc
    .tuple(codes, fc.array(separator, { minLength: 13, maxLength: 13 }))
    .map(([code, marks]) => ({
      code,
      typed: [...code].map((letter, at) => marks[at] + letter).join(""),
    }));

describe("ISRC", () => {
  it.each([
    [" isrc us-s1z-99-00001 ", "USS1Z9900001"],
    ["ISRC: US S1Z 99 00001", "USS1Z9900001"],
    ["ＵＳＳ１Ｚ９９００００１", "USS1Z9900001"],
    ["QZ-ES8-27-12345", "QZES82712345"],
    ["IS-RC1-27-00001", "ISRC12700001"],
    ["ISRC IS-RC1-27-00001", "ISRC12700001"],
    ["", null],
  ])("reads %j", (text, isrc) => {
    expect(isrcField.validateSync(text)).toBe(isrc);
  });

  it.each(["USS1Z990001", "USS1Z99000012", "1SS1Z9900001", "USS1Z99O0001"])(
    "refuses %j",
    (text) => {
      expect(() => isrcField.validateSync(text)).toThrow("12 characters");
    },
  );

  it("is shown with dashes", () => {
    expect(formatIsrc("USS1Z9900001")).toBe("US-S1Z-99-00001");
  });

  it("is the same code in any case and with any separators", () => {
    const isrcs = fc.stringMatching(/^[A-Z]{2}[A-Z0-9]{3}[0-9]{7}$/);
    fc.assert(
      fc.property(scattered(isrcs), ({ code, typed }) => {
        expect(isrcField.validateSync(typed.toLowerCase())).toBe(code);
        expect(isrcField.validateSync(formatIsrc(code))).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

describe("UPC", () => {
  it.each([
    ["0 36000-29145 2", "036000291452"],
    ["UPC: 036000291452", "036000291452"],
    ["EAN 4006381333931", "4006381333931"],
    ["00036000291452", "0036000291452"],
    [" ", null],
  ])("reads %j", (text, upc) => {
    expect(upcField.validateSync(text)).toBe(upc);
  });

  it.each([
    ["36000291452", "12 or 13 digits, not 11"],
    ["14006381333931", "12 or 13 digits, not 14"],
    ["000036000291452", "12 or 13 digits, not 15"],
    ["03600029145X", "12 or 13 digits"],
    ["4.00638E+12", "A spreadsheet has rounded this UPC"],
  ])("refuses %j", (text, message) => {
    expect(() => upcField.validateSync(text)).toThrow(message);
  });

  it("keeps every digit, leading zeros too", () => {
    const upcs = fc.stringMatching(/^[0-9]{12,13}$/);
    fc.assert(
      fc.property(scattered(upcs), ({ code, typed }) => {
        expect(upcField.validateSync(typed)).toBe(code);
      }),
      { seed: 1 },
    );
  });

  it.each(["036000291452", "4006381333931"])(
    "warns of any one wrong digit in %s, and still accepts it",
    (upc) => {
      expect(upcWarning(upc)).toBeUndefined();
      for (let at = 0; at < upc.length; at++) {
        const slip = [...upc]
          .with(at, `${(Number(upc[at]) + 7) % 10}`)
          .join("");
        expect(upcWarning(slip)).toMatch("check digit");
        expect(upcField.validateSync(slip)).toBe(slip);
      }
    },
  );
});
