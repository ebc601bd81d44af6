export function PlaybackSettings(): null {
  return null;
}
