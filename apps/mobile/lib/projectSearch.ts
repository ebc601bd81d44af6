import type { Project } from "@mixver/contract/projects";

/** The server's search, for the projects that are on the device. */
export function matchesSearch(
  { title, genre, key }: Project,
  search: string,
): boolean {
  return [title, genre, key]
    .join(" ")
    .toLowerCase()
    .includes(search.toLowerCase());
}
