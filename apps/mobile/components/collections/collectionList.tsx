export function CollectionList(): null {
  return null;
}
