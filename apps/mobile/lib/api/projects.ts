import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type {
  NewProject,
  Project,
  ProjectPatch,
} from "@mixver/contract/projects";
import type { HomeSummary } from "@mixver/contract/versions";

import { newId } from "@/lib/newId";
import {
  including,
  patching,
  without,
  type CacheEditor,
} from "@/lib/outbox/cacheEditor";
import { defineEdit } from "@/lib/outbox/defineEdit";
import { currentUserId } from "@/stores/session";
import { get } from "./client";
import { homeKey } from "./home";
import { cachedItems, NO_PAGES, pagedQuery, type Pages } from "./paging";

type ProjectDetails = Omit<ProjectPatch, "currentVersionId">;

export const projectKeys = {
  all: ["projects"],
  lists: ["projects", "list"],
  list: (search: string) => ["projects", "list", search],
  detail: (id: string) => ["projects", "detail", id],
} as const;

const SEARCH_KEPT_MS = 60_000;
/** The prefix of every key: most answers name a project, or lie within one. */
const EVERYTHING = [[]];

export function useProjects(
  search = "",
): UseInfiniteQueryResult<Pages<Project>> {
  return useInfiniteQuery({
    ...pagedQuery<Project>(projectKeys.list(search), "/projects", {
      q: search || undefined,
    }),
    placeholderData: keepPreviousData,
    ...(search && { meta: { persist: false }, gcTime: SEARCH_KEPT_MS }),
  });
}

/** Opens at once, offline too, with what the list already knows. */
export function useProject(id: string): UseQueryResult<Project> {
  return useQuery({
    queryKey: projectKeys.detail(id),
    queryFn: ({ signal }) =>
      get<Project>(`/projects/${encodeURIComponent(id)}`, { signal }),
    initialData: () =>
      cachedItems<Project>(projectKeys.lists).find(
        (project) => project.id === id,
      ),
  });
}

/** Shows a change to a project on its own screen and in every list. */
export function showProjectChange(
  cache: CacheEditor,
  id: string,
  changes: Partial<Project>,
): void {
  cache.update<Project>(projectKeys.detail(id), (project) => ({
    ...project,
    ...changes,
  }));
  cache.updateItems<Project>(projectKeys.lists, (projects) =>
    patching(projects, id, changes),
  );
}

const typedText = ({ title, genre, bpm, key }: ProjectDetails): string =>
  [title, genre, bpm, key].filter(Boolean).join("\n");

const queueNewProject = defineEdit<Project>("project.create", {
  request: ({ id, title, genre, bpm, key }) => ({
    method: "POST",
    url: "/projects",
    body: { id, title, genre, bpm, key },
  }),
  label: ({ title }) => `New project “${title}”`,
  text: typedText,
  show(project, cache) {
    cache.seed(projectKeys.detail(project.id), project);
    cache.seed(projectKeys.list(""), NO_PAGES);
    cache.updateItems<Project>(projectKeys.list(""), (projects) =>
      including(projects, project),
    );
  },
  invalidates: () => EVERYTHING,
});

/** Gives the new project's id. */
export async function createProject(details: NewProject): Promise<string> {
  const id = newId();
  const now = new Date().toISOString();
  await queueNewProject({
    id,
    ownerId: currentUserId(),
    title: details.title,
    genre: details.genre ?? null,
    bpm: details.bpm ?? null,
    key: details.key ?? null,
    artworkUrl: null,
    thumbnailUrl: null,
    currentVersionId: null,
    currentVersion: null,
    versionCount: 0,
    nextVersionNumber: 1,
    createdAt: now,
    updatedAt: now,
  });
  return id;
}

export const editProject = defineEdit<{ id: string; changes: ProjectDetails }>(
  "project.edit",
  {
    request: ({ id, changes }) => ({
      method: "PATCH",
      url: `/projects/${id}`,
      body: changes,
    }),
    label: () => "Project details",
    text: ({ changes }) => typedText(changes),
    show: ({ id, changes }, cache) => showProjectChange(cache, id, changes),
    invalidates: () => EVERYTHING,
  },
);

export const deleteProject = defineEdit<{ id: string; title: string }>(
  "project.delete",
  {
    request: ({ id }) => ({ method: "DELETE", url: `/projects/${id}` }),
    label: ({ title }) => `Deleting “${title}”`,
    show({ id }, cache) {
      cache.updateItems<Project>(projectKeys.lists, (projects) =>
        without(projects, id),
      );
      cache.update<HomeSummary>(homeKey, (home) => ({
        ...home,
        recentUploads: home.recentUploads.filter(
          ({ projectId }) => projectId !== id,
        ),
      }));
    },
    invalidates: () => EVERYTHING,
  },
);
