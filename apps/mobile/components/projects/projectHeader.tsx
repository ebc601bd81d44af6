import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import type { Project } from "@mixver/contract/projects";

import { AddToCollection } from "@/components/collections/addToCollection";
import { ActionMenu } from "@/components/ui/actionMenu";
import { Artwork } from "@/components/ui/artwork";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { dotted } from "@/lib/format";
import { DeleteProjectSheet } from "./deleteProjectSheet";
import { CurrentStage, tempoAndKey } from "./projectCard";

export function ProjectHeader({ project }: { project: Project }): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const open = (screen: string) => () =>
    router.push(`/project/${project.id}/${screen}`);
  const details = dotted(project.genre, tempoAndKey(project));

  return (
    <View>
      <View className="flex-row items-center gap-4">
        <Artwork url={project.thumbnailUrl} seed={project.title} size={96} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={3}>
            {project.title}
          </Text>
          {details !== "" && (
            <Text variant="small" tone="muted">
              {details}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center justify-between">
            <CurrentStage project={project} />
            <View className="-mr-2 flex-row">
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
            </View>
          </View>
        </View>
      </View>
      <DeleteProjectSheet
        project={project}
        visible={deleting}
        onClose={() => setDeleting(false)}
      />
    </View>
  );
}
