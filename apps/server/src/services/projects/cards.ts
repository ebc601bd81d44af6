import type { Page } from "@mixver/contract/common";
import { keySpellings } from "@mixver/contract/musicalKey";
import type { Project } from "@mixver/contract/projects";
import { foldForSearch } from "@mixver/contract/search";

import type { Caller, Context } from "../../context";
import { found } from "../../errors";
import { mapPage, type PageRequest } from "../../repos/paging";
import {
  findProjectCard,
  pageProjectCards,
  type ProjectCardRow,
  type ProjectSearch,
} from "../../repos/projects";
import { sessionGrant } from "../media/signedUrls";
import { artworkUrls } from "./artwork";

function toProject(ctx: Context, caller: Caller, row: ProjectCardRow): Project {
  const {
    storageId,
    searchText,
    artworkId,
    versionCount,
    currentNumber: number,
    currentLabel: label,
    currentStage: stage,
    ...fields
  } = row;
  return {
    ...fields,
    ...artworkUrls(ctx, sessionGrant(caller), artworkId),
    currentVersion:
      number !== null && label !== null && stage !== null
        ? { number, label, stage }
        : null,
    versionCount: versionCount ?? 0,
  };
}

function readSearch(query: string): ProjectSearch {
  const text = foldForSearch(query);
  const words = [...new Set(text.split(" "))].filter(Boolean);
  const keys = keySpellings(query);
  // "B minor" is one phrase from a word's start: not any "b", nor Bb minor.
  const isKeyName = keys.length > 0 && words.length > 1;
  return { terms: isKeyName ? [` ${text}`] : words, keys };
}

/** Most recently changed first. */
export async function listProjects(
  ctx: Context,
  caller: Caller,
  { q = "", ...page }: PageRequest & { q?: string },
): Promise<Page<Project>> {
  const rows = await pageProjectCards(
    ctx.db,
    caller.userId,
    readSearch(q),
    page,
  );
  return mapPage(rows, (row) => toProject(ctx, caller, row));
}

export async function readProject(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<Project> {
  const row = await findProjectCard(ctx.db, caller.userId, id);
  return toProject(ctx, caller, found(row, "Project"));
}
