import type { Version } from "@mixver/contract/versions";

export function CommentSection(_props: { version: Version }): null {
  return null;
}
