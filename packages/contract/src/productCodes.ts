import { typedField, type Reading } from "./typedField";

// Spaces, each kind of dash, and the invisible marks that come with a paste.
const SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212]/g;

function compact(text: string): string {
  return text.normalize("NFKC").replace(SEPARATORS, "").toUpperCase();
}

export function readIsrc(text: string): Reading {
  // Anchored at the end, since an Icelandic code can itself begin "ISRC".
  const code = /^(?:ISRC:?)?([A-Z]{2}[A-Z\d]{3}\d{7})$/.exec(compact(text));
  return code
    ? { value: code[1]! }
    : { problem: "An ISRC has 12 characters, like US-S1Z-99-00001" };
}

export function formatIsrc(isrc: string): string {
  return isrc.replace(/^(..)(...)(..)/, "$1-$2-$3-");
}

export function readUpc(text: string): Reading {
  const digits = compact(text).replace(/^(UPC\/EAN|UPC|EAN):?/, "");
  if (/^\d[.,]\d+E\+?\d+$/.test(digits)) {
    return {
      problem: "A spreadsheet has rounded this UPC. Copy all of its digits",
    };
  }
  if (/^\d{12,13}$/.test(digits)) return { value: digits };
  if (/^0\d{13}$/.test(digits)) return { value: digits.slice(1) };
  const count = /^\d+$/.test(digits) ? `, not ${digits.length}` : "";
  return { problem: `A UPC has 12 or 13 digits${count}` };
}

/** A wrong check digit is most often a typing slip, but it does not stop a save. */
export function upcWarning(text: string): string | undefined {
  const upc = readUpc(text).value;
  if (!upc) return undefined;
  const sum = Array.from(upc.padStart(13, "0")).reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return sum % 10 === 0
    ? undefined
    : "The check digit doesn't match, so look for a typo. You can still save it.";
}

export const isrcField = typedField("ISRC", readIsrc);
export const upcField = typedField("UPC", readUpc);
