import type { Project } from "@mixver/contract/projects";

export function ProjectPlayActions(_props: { project: Project }): null {
  return null;
}
