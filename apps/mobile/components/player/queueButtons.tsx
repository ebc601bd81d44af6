import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { addToQueue, playNext } from "@/lib/player/commands";

export function QueueButtons({
  versionId,
}: {
  versionId: string;
}): ReactElement {
  const look = {
    variant: "outline",
    size: "small",
    className: "grow",
  } as const;
  return (
    <>
      <Button
        {...look}
        label="Play next"
        icon="corner-down-right"
        onPress={() => playNext([versionId])}
      />
      <Button
        {...look}
        label="Add to queue"
        icon="list"
        onPress={() => addToQueue([versionId])}
      />
    </>
  );
}
