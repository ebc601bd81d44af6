import { readdirSync } from "node:fs";
import { expect, test } from "vitest";
import { ObjectSchema, ValidationError } from "yup";

import { figure, pageQuerySchema } from "../common";

test.each([
  [83, 83],
  ["83", 83],
  [" -1.5 ", -1.5],
  ["", undefined],
])("the figure %j is %j", (typed, value) => {
  expect(figure().validateSync(typed)).toBe(value);
});

test.each([["1 23"], ["1:23"], ["0x10"], ["Infinity"], [[5]], [true]])(
  "%j is not a figure",
  (limit) => {
    expect(() => pageQuerySchema.validateSync({ limit })).toThrow(
      /^limit must be a number$/,
    );
  },
);

test("a value of any type in any field is read or refused, and never repeated", async () => {
  const files = readdirSync(new URL("..", import.meta.url)).filter((name) =>
    name.endsWith(".ts"),
  );
  const modules = await Promise.all(
    files.map((name) => import(/* @vite-ignore */ `../${name}`)),
  );
  const schemas = modules
    .flatMap((module) => Object.values(module))
    .filter((value) => value instanceof ObjectSchema);
  expect(schemas.length).toBeGreaterThan(20);

  for (const schema of schemas) {
    for (const field of Object.keys(schema.fields)) {
      for (const value of [
        null,
        "",
        7,
        true,
        ["echo"],
        [null],
        { a: "echo" },
      ]) {
        try {
          schema.validateSync({ [field]: value }, { abortEarly: false });
        } catch (error) {
          expect(error, field).toBeInstanceOf(ValidationError);
          expect(error.errors.join()).not.toContain("echo");
        }
      }
    }
  }
});
