import type { StringSchema } from "yup";

import { typedField, type Reading } from "./typedField";

const MONTHS = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

const YEARS = { first: 1900, last: 2199 } as const;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_OF_DAY = /(t|,? )\d{1,2}:\d\d.*$/;
const FILLER = /^(st|nd|rd|th|of|the)$/;

const UNREADABLE = {
  problem: "Write the date like 2027-04-01 or 1 April 2027",
};

function monthNumber(word: string): number {
  if (word.length < 3) return 0;
  return MONTHS.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;
}

function dateOf(year: number, month: number, day: number): Reading {
  if (year < YEARS.first || year > YEARS.last) {
    return { problem: `The year is from ${YEARS.first} to ${YEARS.last}` };
  }
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? { value: date.toISOString().slice(0, 10) }
    : { problem: "There is no such day in the calendar" };
}

function dateInEitherOrder(year: number, a: number, b: number): Reading {
  const dayFirst = dateOf(year, b, a);
  const monthFirst = dateOf(year, a, b);
  if (!monthFirst.value) return dayFirst;
  if (!dayFirst.value || a === b) return monthFirst;
  return {
    problem: `Is that ${spellCalendarDate(dayFirst.value)} or ${spellCalendarDate(monthFirst.value)}? Write the month's name`,
  };
}

/**
 * Reads a date as YYYY-MM-DD. The day is the one written, whatever time and
 * zone follow it. 01/04/2027 could be two days, so it is not read at all.
 */
export function readCalendarDate(text: string): Reading {
  const parts = (
    text
      .normalize("NFKC")
      .trim()
      .toLowerCase()
      .replace(WEEKDAY, "")
      .replace(TIME_OF_DAY, "")
      .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
      .match(/\d+|[a-z]+/g) ?? []
  ).filter((part) => !FILLER.test(part));
  const yearAt = parts.findIndex((part) => /^\d{4}$/.test(part));
  if (parts.length !== 3 || (yearAt !== 0 && yearAt !== 2)) return UNREADABLE;

  const year = Number(parts.splice(yearAt, 1)[0]);
  const [first, second] = parts.filter((part) => /^\d+$/.test(part));
  const namedMonth = parts.map(monthNumber).find((month) => month > 0);
  if (first && namedMonth) return dateOf(year, namedMonth, Number(first));
  if (!first || !second) return UNREADABLE;
  return yearAt === 0
    ? dateOf(year, Number(first), Number(second))
    : dateInEitherOrder(year, Number(first), Number(second));
}

/** "2027-04-01" is "1 April 2027" in every time zone. */
export function spellCalendarDate(date: string): string {
  const [year, month, day] = date.split("-").map(Number);
  return `${day} ${MONTHS[month! - 1]} ${year}`;
}

export function calendarDateField(
  label: string,
): StringSchema<string | null | undefined> {
  return typedField(label, readCalendarDate);
}
