import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { CatalogList } from "@/components/catalog/catalogList";
import { CatalogSheet } from "@/components/catalog/catalogSheet";
import { IconButton } from "@/components/ui/button";
import { PagedList } from "@/components/ui/pagedList";
import { Screen } from "@/components/ui/screen";
import { Segments } from "@/components/ui/segments";
import { itemsOf } from "@/lib/api/paging";
import { useReleases } from "@/lib/api/releases";
import { inOrderOfUrgency } from "@/lib/releaseOrder";
import { ReleaseCard } from "./releaseCard";
import { ReleaseSheet } from "./releaseSheet";

const VIEWS = ["Releases", "Catalog"] as const;

function ReleaseList({ onAdd }: { onAdd: () => void }): ReactElement {
  const query = useReleases();
  return (
    <PagedList
      query={query}
      items={inOrderOfUrgency(itemsOf(query.data))}
      renderItem={(release) => (
        <View className="pb-3">
          <ReleaseCard release={release} />
        </View>
      )}
      empty={{
        icon: "flag",
        title: "No releases yet",
        message:
          "Set a date and tick off each step, from the mix to the press release.",
        action: { label: "New release", icon: "plus", onPress: onAdd },
      }}
    />
  );
}

export function ReleasesScreen(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>("Releases");
  const [isAdding, setAdding] = useState(false);
  const isCatalog = view === "Catalog";
  const AddSheet = isCatalog ? CatalogSheet : ReleaseSheet;
  const add = (): void => setAdding(true);
  return (
    <Screen
      tab
      title="Releases"
      scroll={false}
      actions={
        <IconButton
          label={isCatalog ? "Add catalog item" : "Add release"}
          icon="plus"
          variant="primary"
          className="mr-1"
          onPress={add}
        />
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
      {isCatalog ? <CatalogList /> : <ReleaseList onAdd={add} />}
      {isAdding && <AddSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
