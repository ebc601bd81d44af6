export function CommentHost(): null {
  return null;
}
