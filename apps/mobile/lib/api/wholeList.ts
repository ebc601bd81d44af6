import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import type { Project } from "@mixver/contract/projects";

import { getAll, pagedQuery, type Pages } from "./paging";
import { projectKeys } from "./projects";

export type WholeList<Item> = UseInfiniteQueryResult<Pages<Item>>;

/** Every item as one page, so that any of them can be opened offline. */
export function useWholeList<Item>(
  key: QueryKey,
  url: string,
): WholeList<Item> {
  return useInfiniteQuery({
    ...pagedQuery<Item>(key, url),
    queryFn: async ({ signal }) => ({
      items: await getAll<Item>(url, { signal }),
      nextCursor: null,
    }),
  });
}

/** Keyed under the unsearched list, so that edits of projects show in it. */
export function useAllProjects(): WholeList<Project> {
  return useWholeList([...projectKeys.list(""), "whole"], "/projects");
}
