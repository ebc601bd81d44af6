import { array } from "yup";

import { idSchema } from "./common";

export const MAX_LISTED_PROJECTS = 500;
export const TOO_MANY_PROJECTS = `At most ${MAX_LISTED_PROJECTS} projects fit in one list`;

const projectIds = array(idSchema.required()).max(
  MAX_LISTED_PROJECTS,
  TOO_MANY_PROJECTS,
);

/** The ordered projects of a collection or a release. */
export const projectListFields = {
  projectIds,
  /** The list that the edit started from, so that another device's edit is kept. */
  baseProjectIds: projectIds,
};

export interface ProjectListEdit {
  projectIds?: string[];
  baseProjectIds?: string[];
}

/**
 * The edited order, less what has left `current` since the edit's base, and
 * followed by what has joined it. With no base the edit replaces the list.
 */
export function applyProjectListEdit(
  current: string[],
  { projectIds = current, baseProjectIds = current }: ProjectListEdit,
): string[] {
  const base = new Set(baseProjectIds);
  const present = new Set(current);
  return [
    ...new Set([
      ...projectIds.filter((id) => present.has(id) || !base.has(id)),
      ...current.filter((id) => !base.has(id)),
    ]),
  ];
}
