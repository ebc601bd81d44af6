import type { Project } from "@mixver/contract/projects";

export function AddToCollection(_props: { project: Project }): null {
  return null;
}
