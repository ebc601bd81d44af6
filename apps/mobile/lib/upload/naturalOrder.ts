const collator = new Intl.Collator("en", { numeric: true });

// Without the extension, "Song.wav" comes before "Song 2.wav".
const stem = (fileName: string): string => fileName.replace(/\.[^.]*$/, "");

/** As a person counts: "v2" before "v10". */
export function inNaturalOrder<Named extends { name: string }>(
  files: readonly Named[],
): Named[] {
  return [...files].sort(
    (a, b) =>
      collator.compare(stem(a.name), stem(b.name)) ||
      collator.compare(a.name, b.name),
  );
}
