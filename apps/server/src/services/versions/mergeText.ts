const DIVIDER = "\n\n--- Written on another device ---\n\n";

function contains(whole: string, part: string, boundary: string): boolean {
  return (boundary + whole + boundary).includes(boundary + part + boundary);
}

function replaceSection(whole: string, section: string, text: string): string {
  return (DIVIDER + whole + DIVIDER)
    .replace(DIVIDER + section + DIVIDER, () =>
      text === "" ? DIVIDER : DIVIDER + text + DIVIDER,
    )
    .slice(DIVIDER.length, -DIVIDER.length);
}

/**
 * Applies an edit that started from `base` to the stored text. If that has
 * changed meanwhile, both texts are kept, one below the other. Applying the
 * same edit again changes nothing.
 */
export function mergeText(
  stored: string,
  edited: string,
  base: string = stored,
): string {
  if (stored === base) return edited;
  if (edited === base || contains(stored, edited, DIVIDER)) return stored;
  if (stored === "") return edited;
  // A device that has not seen a merge yet goes on editing its own section.
  if (contains(stored, base, DIVIDER)) {
    return replaceSection(stored, base, edited);
  }
  if (edited === "" || contains(stored, edited, "\n")) return stored;
  return stored + DIVIDER + edited;
}
