import { foldForSearch } from "@mixver/contract/search";

import { isSamePage, isSameSite, webAddress } from "./addresses";
import { text, values, type Thing } from "./things";

const MAX_CREDITS = 20;
const BETWEEN_NAMES = /, | (?:[&+x|/·–—-]|and|with|vs\.?|feat\.?|ft\.?) /;

/** The ways in which a page names an artist. */
export interface Credits {
  names: string[];
  pages: URL[];
}

/** Reads artists given as records, as names or as addresses. */
export function readCredits(base: URL, ...properties: unknown[]): Credits {
  const credits: Credits = { names: [], pages: [] };
  const artists = properties.flatMap(values).filter(Boolean);
  for (const artist of artists.slice(0, MAX_CREDITS)) {
    const plain = text(artist);
    const record = artist as Thing;
    const isAddress = plain && /^(https?:)?\//.test(plain);
    const name = isAddress ? undefined : (plain ?? text(record.name));
    const address = isAddress ? plain : text(record.url, record["@id"]);
    const page = webAddress(address, base);
    if (name) credits.names.push(name);
    if (page) credits.pages.push(page);
  }
  return credits;
}

/** Whether `line` is the artist's name, alone or among others. */
function mentions(line: string, name: string): boolean {
  const folded = foldForSearch(line);
  return [folded, ...folded.split(BETWEEN_NAMES)].includes(foldForSearch(name));
}

export function sharesPage(one: Credits, other: Credits): boolean {
  return one.pages.some((a) => other.pages.some((b) => isSamePage(a, b)));
}

/** True only on evidence: a release that credits nobody may be the artist's. */
export function creditsOthersOnly(release: Credits, artist: Credits): boolean {
  const sharesName = release.names.some((a) =>
    artist.names.some((b) => mentions(a, b) || mentions(b, a)),
  );
  const isComparable =
    (release.names.length > 0 && artist.names.length > 0) ||
    release.pages.some((a) => artist.pages.some((b) => isSameSite(a, b)));
  return isComparable && !sharesName && !sharesPage(release, artist);
}
