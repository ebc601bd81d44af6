export function useCommentMarkers(_versionId: string): number[] {
  return [];
}
