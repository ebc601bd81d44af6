import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import { CollectionList } from "@/components/collections/collectionList";
import { IconButton } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Segments } from "@/components/ui/segments";
import { ProjectList } from "./projectList";

const VIEWS = ["Projects", "Collections"] as const;

export function ProjectsScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>("Projects");
  return (
    <Screen
      tab
      title="Projects"
      scroll={false}
      actions={
        view === "Projects" && (
          <IconButton
            label="Add project"
            icon="plus"
            variant="primary"
            className="mr-1"
            onPress={() => router.push("/project/new")}
          />
        )
      }
    >
      <View className="px-4 pb-3 pt-2">
        <Segments
          label="Show"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "Projects" ? <ProjectList /> : <CollectionList />}
    </Screen>
  );
}
