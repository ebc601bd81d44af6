import { isUtf8 } from "node:buffer";
import { promisify } from "node:util";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { REQUEST_LIMITS } from "@mixver/contract/common";

import { AppError } from "../../errors";

const { jsonBytes, jsonDepth, jsonValues } = REQUEST_LIMITS;

/** Before validation, whose cost grows with every value. */
function assertWithinLimits(body: unknown): void {
  let values = 0;
  function visit(value: unknown, depth: number): void {
    if (typeof value !== "object" || value === null) return;
    if (depth > jsonDepth) {
      throw new AppError("invalid", `JSON can nest ${jsonDepth} deep.`);
    }
    const inner = Object.values(value);
    if ((values += inner.length) > jsonValues) {
      throw new AppError("too_large", `JSON can hold ${jsonValues} values.`);
    }
    for (const each of inner) visit(each, depth + 1);
  }
  visit(body, 1);
}

/** Many clients name a content type on a call that has no body. */
function hasNoBody({ headers }: FastifyRequest): boolean {
  return !headers["transfer-encoding"] && !Number(headers["content-length"]);
}

/** JSON is parsed, within its limits; bytes are left as the unread stream. */
export function acceptBodies(app: FastifyInstance): void {
  const parseJson = promisify(app.getDefaultJsonParser("error", "error"));
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    "application/json",
    { parseAs: "buffer", bodyLimit: jsonBytes },
    async (request: FastifyRequest, bytes: Buffer) => {
      if (bytes.length === 0) return undefined;
      if (!isUtf8(bytes)) throw new AppError("invalid", "JSON must be UTF-8.");
      const body: unknown = await parseJson(request, bytes.toString());
      assertWithinLimits(body);
      return body;
    },
  );
  app.addContentTypeParser(
    /^(application\/octet-stream|audio\/|image\/)/,
    (_request, stream, done) => done(null, stream),
  );
  app.addContentTypeParser("*", async (request: FastifyRequest) => {
    if (hasNoBody(request)) return undefined;
    throw new AppError(
      "unsupported_format",
      "Send application/json, or application/octet-stream for a file.",
    );
  });
}
