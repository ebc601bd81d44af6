import { useState, type ReactElement } from "react";
import { router } from "expo-router";

import type { Project } from "@mixver/contract/projects";

import { AddToCollection } from "@/components/collections/addToCollection";
import { ActionMenu } from "@/components/ui/actionMenu";
import { IconButton } from "@/components/ui/button";
import { DeleteProjectSheet } from "./deleteProjectSheet";

/** The buttons in the top bar of a project's screen. */
export function ProjectActions({
  project,
}: {
  project: Project;
}): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const open = (screen: string) => () =>
    router.push(`/project/${project.id}/${screen}`);
  return (
    <>
      {project.currentVersion && (
        <IconButton
          label="Master Check"
          icon="activity"
          onPress={open("check")}
        />
      )}
      <AddToCollection project={project} />
      <ActionMenu
        label="Project options"
        title={project.title}
        actions={[
          {
            label: "Edit project",
            icon: "edit-2",
            onPress: open("edit"),
          },
          {
            label: "Generate artwork",
            icon: "image",
            onPress: open("art"),
          },
          {
            label: "Delete project",
            icon: "trash-2",
            destructive: true,
            onPress: () => setDeleting(true),
          },
        ]}
      />
      <DeleteProjectSheet
        project={project}
        visible={deleting}
        onClose={() => setDeleting(false)}
      />
    </>
  );
}
