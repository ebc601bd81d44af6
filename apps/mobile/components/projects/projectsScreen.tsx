import { useState, type ReactElement } from "react";
import { router } from "expo-router";

import {
  CollectionList,
  openCollection,
} from "@/components/collections/collectionList";
import { CollectionSheet } from "@/components/collections/collectionSheet";
import { SegmentedTab } from "@/components/ui/segmentedTab";
import { ProjectList } from "./projectList";

const VIEWS = ["Projects", "Collections"] as const;

export function ProjectsScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>("Projects");
  const [isAddingCollection, setAddingCollection] = useState(false);
  const isProjects = view === "Projects";
  const add = (): void =>
    isProjects ? router.push("/project/new") : setAddingCollection(true);
  return (
    <SegmentedTab
      views={VIEWS}
      view={view}
      onChange={setView}
      add={{
        label: isProjects ? "Add project" : "Add collection",
        onPress: add,
      }}
    >
      {isProjects ? <ProjectList /> : <CollectionList onAdd={add} />}
      {isAddingCollection && (
        <CollectionSheet
          onCreated={openCollection}
          onClose={() => setAddingCollection(false)}
        />
      )}
    </SegmentedTab>
  );
}
