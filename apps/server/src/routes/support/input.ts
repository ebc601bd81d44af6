import { Readable } from "node:stream";
import type { FastifyRequest } from "fastify";
import { ValidationError, type AnyObjectSchema, type InferType } from "yup";

import { AppError } from "../../errors";

/**
 * yup takes a key such as "constructor" for a field of the schema, and throws.
 * Half of a cut emoji would be stored as other text than was compared.
 */
function tidied(value: unknown): unknown {
  if (typeof value === "string") return Buffer.from(value).toString();
  if (typeof value !== "object" || value === null) return value;
  if (Array.isArray(value)) return value.map(tidied);
  return Object.fromEntries(
    Object.entries(value)
      .filter(([name]) => !(name in Object.prototype))
      .map(([name, inner]) => [name, tidied(inner)]),
  );
}

/** Reads a body or query by its schema. Unknown fields are dropped. */
export function parse<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown = {},
): InferType<Schema> {
  const isObject = typeof input === "object" && input !== null;
  if (!isObject || Array.isArray(input) || input instanceof Readable) {
    throw new AppError("invalid", "The body must be a JSON object.");
  }
  try {
    return schema.validateSync(tidied(input), {
      abortEarly: false,
      disableStackTrace: true,
      stripUnknown: true,
    });
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const fields: Record<string, string> = {};
    for (const { path, message } of error.inner) {
      if (path) fields[path] ??= message;
    }
    throw new AppError("invalid", error.errors[0] ?? error.message, { fields });
  }
}

export function param(request: FastifyRequest, name: string): string {
  const value = (request.params as Record<string, string | undefined>)[name];
  if (value === undefined) throw new Error(`This route has no :${name}`);
  // No id holds a NUL, and PostgreSQL would refuse the query.
  return value.replaceAll("\0", "\ufffd");
}

/** A binary body, refused as soon as it is known to pass `maxBytes`. */
export async function* limitedBody(
  request: FastifyRequest,
  maxBytes: number,
  tooLarge: string,
): AsyncIterable<Uint8Array> {
  const { body, headers } = request;
  if (!(body instanceof Readable)) {
    throw new AppError(
      "unsupported_format",
      "Send the file's bytes as application/octet-stream.",
    );
  }
  const check = (bytes: number): void => {
    if (bytes > maxBytes) throw new AppError("too_large", tooLarge);
  };
  check(Number(headers["content-length"]));
  let received = 0;
  // Left open on a refusal, so that the answer can still be sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    check((received += (chunk as Buffer).length));
    yield chunk as Buffer;
  }
}
