import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { fontSizes, radii } from "@mixver/theme/layout";

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii), spacing: ["touch", "column"] },
    classGroups: { "font-size": [{ text: Object.keys(fontSizes) }] },
  },
});

/** Joins class names; of two that set the same thing, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return merge(clsx(classes));
}
