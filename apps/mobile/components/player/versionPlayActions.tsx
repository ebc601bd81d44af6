import type { Version } from "@mixver/contract/versions";

export function VersionPlayActions(_props: { version: Version }): null {
  return null;
}
