import type { ReactElement } from "react";

import type { FeedPost } from "@mixver/contract/feed";

import { IconButton } from "@/components/ui/button";
import { usePlayback } from "@/hooks/usePlayback";
import { pausePlayback, playPost } from "@/lib/player/commands";

export function PostPlayButton({
  post,
  variant,
}: {
  post: FeedPost;
  variant: "primary" | "outline";
}): ReactElement | null {
  const phase = usePlayback(post.id);
  const sounding = phase === "playing" || phase === "buffering";
  const { audioUrl } = post;
  if (!audioUrl) return null;
  return (
    <IconButton
      label={`${sounding ? "Pause" : "Play"} ${post.title}`}
      icon={sounding ? "pause" : "play"}
      size={20}
      variant={sounding ? "primary" : variant}
      onPress={() =>
        sounding ? pausePlayback() : playPost({ ...post, audioUrl })
      }
    />
  );
}
