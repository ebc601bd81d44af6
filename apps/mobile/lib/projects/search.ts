import { keySpellings } from "@mixver/contract/musicalKey";
import type { Project } from "@mixver/contract/projects";
import { foldForSearch } from "@mixver/contract/search";

/** Stands in for the server's search, over the projects on the device. */
export function matchesSearch(
  { title, genre, key }: Project,
  search: string,
): boolean {
  const text = foldForSearch([title, genre, key].join(" "));
  return (
    (key !== null && keySpellings(search).includes(key)) ||
    foldForSearch(search)
      .split(" ")
      .every((word) => text.includes(word))
  );
}
