import type { Project } from "@mixver/contract/projects";

export function ProjectHeader(_props: { project: Project }): null {
  return null;
}
