import { fileURLToPath } from "node:url";

/** A path in the checkout or installed package; src/ and dist/ are equally deep. */
export function packagePath(relativePath: string): string {
  return fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url));
}
