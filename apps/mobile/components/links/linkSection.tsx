import type { Version } from "@mixver/contract/versions";

export function LinkSection(_props: { version: Version }): null {
  return null;
}
