import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";

import {
  calendarDateField,
  readCalendarDate,
  spellCalendarDate,
} from "../calendarDate";
import { TYPED_FIELD_LENGTH } from "../typedField";

const field = calendarDateField("Date");
const anyDay = fc
  .date({
    min: new Date("1900-01-01"),
    max: new Date("2199-12-31"),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString().slice(0, 10));

afterEach(() => vi.unstubAllEnvs());

describe("a typed date", () => {
  it.each([
    " 2027-04-01 ",
    "2027/4/1",
    "2027. 4. 1.",
    "2027–04–01",
    "20270401",
    "２０２７年４月１日",
    "1 April 2027",
    "1. APRIL 2027",
    "01-Apr-2027",
    "the 1st of April, 2027",
    "Apr. 1st 2027",
    "Thursday, April 1, 2027",
    "2027 Apr 1",
    "2027-04-01T23:30:00-08:00",
    "01 Apr 2027 00:00:00 GMT",
  ])("reads %j as 1 April 2027", (text) => {
    expect(field.validateSync(text)).toBe("2027-04-01");
  });

  it.each([
    ["01/04/2027", "Is that 1 April 2027 or 4 January 2027?"],
    ["1.4.2027", "Is that 1 April 2027 or 4 January 2027?"],
    ["2027-02-29", "no such day"],
    ["2027-13-01", "no such day"],
    ["31/31/2027", "no such day"],
    ["0 April 2027", "no such day"],
    ["1899-12-31", "from 1900 to 2199"],
    ["2200-01-01", "from 1900 to 2199"],
    ["25/12/27", "Write the date like"],
    ["April 2027", "Write the date like"],
    ["2027", "Write the date like"],
    ["1 Ju 2027", "Write the date like"],
    ["April May 2027", "Write the date like"],
    ["46478", "Write the date like"],
    ["next Friday", "Write the date like"],
  ])("refuses %j", (text, message) => {
    expect(() => field.validateSync(text)).toThrow(message);
  });

  it("stores a blank as none, and leaves an absent date absent", () => {
    expect(field.validateSync("  ")).toBeNull();
    expect(field.validateSync(undefined)).toBeUndefined();
  });

  it("has a length limit", () => {
    const spaced = (length) => "1".padEnd(length - 10) + "April 2027";
    expect(field.validateSync(spaced(TYPED_FIELD_LENGTH))).toBe("2027-04-01");
    expect(() => field.validateSync(spaced(TYPED_FIELD_LENGTH + 1))).toThrow(
      "at most 60 characters",
    );
  });

  it.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
    "reads back what it shows in %s",
    (zone) => {
      vi.stubEnv("TZ", zone);
      expect(spellCalendarDate("2027-04-01")).toBe("1 April 2027");
      fc.assert(
        fc.property(anyDay, (day) => {
          expect(readCalendarDate(day).value).toBe(day);
          expect(readCalendarDate(spellCalendarDate(day)).value).toBe(day);
        }),
        { seed: 1 },
      );
    },
  );

  it("reads day and month in figures only when their order cannot matter", () => {
    fc.assert(
      fc.property(anyDay, fc.constantFrom("/", ".", "-", " "), (date, mark) => {
        const [year, month, day] = date.split("-");
        const expected = Number(day) > 12 || day === month ? date : undefined;
        for (const order of [
          [day, month, year],
          [month, day, year],
        ]) {
          expect(readCalendarDate(order.join(mark)).value).toBe(expected);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
