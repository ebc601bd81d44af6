export function MiniPlayer(): null {
  return null;
}
