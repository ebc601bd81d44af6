import type { ReactElement } from "react";

import type { Project } from "@mixver/contract/projects";

import { requestExport } from "@/lib/api/versions";
import { flushEdits } from "@/lib/outbox/accountOutbox";
import { DownloadButton } from "./downloadButton";

/** Saves the project as a zip of every original, with its notes and checksums. */
export function ExportButton({
  project,
}: {
  project: Pick<Project, "id">;
}): ReactElement {
  return (
    <DownloadButton
      label="Export"
      locate={() => flushEdits().then(() => requestExport(project.id))}
    />
  );
}
