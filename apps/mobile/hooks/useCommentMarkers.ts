import { useComments } from "@/lib/api/comments";

/** The times of a version's comments, in seconds. */
export function useCommentMarkers(versionId: string): number[] {
  const { data: comments = [] } = useComments(versionId);
  return comments.map(({ timeSec }) => timeSec);
}
