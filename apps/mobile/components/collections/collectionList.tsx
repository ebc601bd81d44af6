import { useState, type ReactElement } from "react";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { PagedList } from "@/components/ui/pagedList";
import { TrackRow } from "@/components/ui/trackRow";
import { coverOf, useProjectLookup } from "@/hooks/useProjectLookup";
import { useCollections } from "@/lib/api/collections";
import { countOf, dotted } from "@/lib/format";
import { CollectionSheet } from "./collectionSheet";
import { TYPE_NAMES } from "./collectionTypes";

const open = (id: string): void => router.push(`/collection/${id}`);

export function CollectionList(): ReactElement {
  const projectsOf = useProjectLookup();
  const [isCreating, setCreating] = useState(false);
  return (
    <>
      <PagedList
        query={useCollections()}
        header={
          <Button
            label="New collection"
            icon="plus"
            variant="outline"
            className="mb-2"
            onPress={() => setCreating(true)}
          />
        }
        renderItem={({ id, title, type, projectIds }) => (
          <TrackRow
            title={title}
            subtitle={dotted(
              TYPE_NAMES[type],
              countOf(projectIds.length, "track"),
            )}
            artworkUrl={coverOf(projectsOf(projectIds))?.thumbnailUrl}
            onPress={() => open(id)}
          />
        )}
        empty={{
          icon: "folder",
          title: "No collections yet",
          message:
            "Group projects into an album, EP or playlist, and hear them in order.",
        }}
      />
      {isCreating && (
        <CollectionSheet onCreated={open} onClose={() => setCreating(false)} />
      )}
    </>
  );
}
