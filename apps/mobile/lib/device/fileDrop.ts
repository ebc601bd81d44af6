import type { PickedAudio } from "@/lib/upload/audioFile";

export interface DropListener {
  onHover?: (isOver: boolean) => void;
  onDrop: (files: PickedAudio[]) => void;
  /** Goes before the other listeners, which then hear nothing. */
  exclusive?: boolean;
}

/** Nothing can be dropped on a phone's screen. */
export const listenForDrops: ((listener: DropListener) => () => void) | null =
  null;
