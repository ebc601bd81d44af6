// Node, browsers and Hermes all have it; the language's own types do not.
declare const TextEncoder: new () => {
  encode(text: string): Uint8Array;
  encodeInto(text: string, target: Uint8Array): { read: number };
};

/** Path separators, line breaks, control and text-direction characters. */
const HARMFUL = /[/\\\p{Cc}\p{Zl}\p{Zp}\u202a-\u202e\u2066-\u2069]/gu;
const NOT_ON_WINDOWS = /[:*?"<>|]/g;
const MAX_NAME_BYTES = 255;

/** A name as it went in, but for what could act as a path or a new line. */
export function downloadName(fileName: string): string {
  return fileName.trim().replace(HARMFUL, "_");
}

/** A name that unpacks on any system; a long one keeps its extension. */
export function portableName(fileName: string): string {
  const name = downloadName(fileName).replace(NOT_ON_WINDOWS, "_");
  const dot = name.lastIndexOf(".");
  const extension = name.slice(dot);
  const utf8 = new TextEncoder();
  const room = new Uint8Array(MAX_NAME_BYTES - utf8.encode(extension).length);
  const { read } = utf8.encodeInto(name.slice(0, dot), room);
  return name.slice(0, read) + extension;
}
