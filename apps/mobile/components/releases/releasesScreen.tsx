export function ReleasesScreen(): null {
  return null;
}
