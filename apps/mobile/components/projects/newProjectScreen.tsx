import type { ReactElement } from "react";
import { router } from "expo-router";

import { Screen } from "@/components/ui/screen";
import { createProject } from "@/lib/api/projects";
import { ProjectForm } from "./projectForm";

export function NewProjectScreen(): ReactElement {
  return (
    <Screen title="New Project" backTo="/projects">
      <ProjectForm
        submitLabel="Create project"
        onSave={createProject}
        onDone={(id) => router.replace(`/project/${id}`)}
      />
    </Screen>
  );
}
