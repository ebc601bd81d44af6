import type { StringSchema } from "yup";

import { optionalLine } from "./common";

/** Typed text in its stored form, or why it has none. */
export type Reading =
  | { value: string; problem?: undefined }
  | { value?: undefined; problem: string };

export const TYPED_FIELD_LENGTH = 60;

/**
 * An optional field that is stored as `read` spells it. `read` must accept its
 * own result, since the form sends what it read and the server reads it again.
 */
export function typedField(
  label: string,
  read: (text: string) => Reading,
  maxLength: number = TYPED_FIELD_LENGTH,
): StringSchema<string | null | undefined> {
  const readShort = (text: unknown): Reading | undefined =>
    typeof text === "string" && text.length <= maxLength
      ? read(text)
      : undefined;
  return optionalLine(label, maxLength)
    .transform((text: unknown) => readShort(text)?.value ?? text)
    .test("readable", (text, { createError }) => {
      if (typeof text !== "string") return true;
      const { problem } = readShort(text) ?? {
        problem: `${label} can be at most ${maxLength} characters`,
      };
      return !problem || createError({ message: () => problem });
    });
}
