import { applyProjectListEdit } from "@mixver/contract/projectList";
import {
  releaseStatus,
  type Release,
  type ReleasePatch,
} from "@mixver/contract/releases";

import { defineListEdits } from "./listEdits";
import { useWholeList, type WholeList } from "./wholeList";

const listKey = ["releases"];

export function useReleases(): WholeList<Release> {
  return useWholeList(listKey, "/releases");
}

export const releaseEdits = defineListEdits<Release, ReleasePatch>({
  kind: "release",
  url: "/releases",
  listKey,
  typedFields: ["title", "targetDate", "upc", "releaseDate"],
  patched(release, { projectIds, baseProjectIds, ...fields }) {
    const milestones = { ...release.milestones, ...fields.milestones };
    const isReleased = (fields.status ?? release.status) === "released";
    return {
      ...release,
      ...fields,
      milestones,
      status: releaseStatus(milestones, isReleased),
      projectIds: applyProjectListEdit(release.projectIds, {
        projectIds,
        baseProjectIds,
      }),
    };
  },
});
