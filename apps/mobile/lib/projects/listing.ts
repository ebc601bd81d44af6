import {
  MAX_LISTED_PROJECTS,
  TOO_MANY_PROJECTS,
  type ProjectListEdit,
} from "@mixver/contract/projectList";

export function listing(
  baseProjectIds: string[],
  projectId: string,
  isListed: boolean,
): ProjectListEdit {
  const others = baseProjectIds.filter((id) => id !== projectId);
  if (!isListed) return { baseProjectIds, projectIds: others };
  if (others.length >= MAX_LISTED_PROJECTS) throw new Error(TOO_MANY_PROJECTS);
  return { baseProjectIds, projectIds: [...others, projectId] };
}

export function swapping(
  baseProjectIds: string[],
  one: string,
  other: string,
): ProjectListEdit {
  const swapped = (id: string): string =>
    id === one ? other : id === other ? one : id;
  return { baseProjectIds, projectIds: baseProjectIds.map(swapped) };
}
