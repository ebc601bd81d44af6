import type { FastifyInstance } from "fastify";

import { REQUEST_LIMITS } from "@mixver/contract/common";

import { AppError } from "../../errors";

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return (
    levels === 0 ||
    Object.values(value).some((inner) => nestsDeeper(inner, levels - 1))
  );
}

/** JSON is parsed, within its limits; bytes are left as the unread stream. */
export function acceptBodies(app: FastifyInstance): void {
  const { jsonBytes, jsonDepth } = REQUEST_LIMITS;
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();

  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string", bodyLimit: jsonBytes },
    (request, text, done) => {
      // Many clients name a content type on a call that has no body.
      if (text === "") return done(null, undefined);
      parseJson(request, text, (error, body) =>
        nestsDeeper(body, jsonDepth)
          ? done(new AppError("invalid", `JSON can nest ${jsonDepth} deep.`))
          : done(error, body),
      );
    },
  );
  app.addContentTypeParser(
    /^(application\/octet-stream|image\/)/,
    (_request, stream, done) => done(null, stream),
  );
  app.addContentTypeParser("*", ({ headers }, _stream, done) =>
    headers["content-length"] === "0"
      ? done(null, undefined)
      : done(
          new AppError(
            "unsupported_format",
            "Send application/json, or application/octet-stream for a file.",
          ),
        ),
  );
}
