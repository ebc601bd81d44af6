import type { ReactElement } from "react";

import type { FeedPost } from "@mixver/contract/feed";

import { PlayToggle } from "@/components/ui/playToggle";
import { offersPause, usePlayback } from "@/hooks/usePlayback";
import { pausePlayback, playPost } from "@/lib/player/commands";

export function PostPlayButton({
  post,
  look,
}: {
  post: FeedPost;
  look: "row" | "main";
}): ReactElement {
  const phase = usePlayback(post.id);
  const sounding = offersPause(phase);
  return (
    <PlayToggle
      playing={sounding}
      subject={post.title}
      look={look}
      onPress={() => (sounding ? pausePlayback() : playPost(post))}
    />
  );
}
