import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/button";
import { neighbours } from "@/lib/player/queue";
import { skipForward } from "@/lib/player/queueCommands";
import { usePlayerStore } from "@/stores/playerStore";

export function NextButton({ size }: { size: number }): ReactElement {
  const hasNext = usePlayerStore(
    ({ queue }) => neighbours(queue, 1, 1).length > 0,
  );
  return (
    <IconButton
      label="Next"
      icon="skip-forward"
      size={size}
      disabled={!hasNext}
      onPress={skipForward}
    />
  );
}
