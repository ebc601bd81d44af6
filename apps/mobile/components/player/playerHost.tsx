export function PlayerHost(): null {
  return null;
}
