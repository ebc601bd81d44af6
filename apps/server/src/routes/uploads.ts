import { Readable } from "node:stream";
import type { FastifyInstance, FastifyRequest } from "fastify";

import {
  newVersionSchema,
  partQuerySchema,
  retrySchema,
} from "@mixver/contract/versions";

import type { Context } from "../context";
import { AppError } from "../errors";
import { describeParts, receivePart } from "../services/uploads/parts";
import { startRepair } from "../services/uploads/repair";
import { createVersion, retryUpload } from "../services/uploads/uploads";
import { discardVersion } from "../services/versions/deletion";
import { getVersion } from "../services/versions/reading";
import { createOnce } from "./support/createOnce";
import { param, parse } from "./support/input";

/** The SHA-256 in a Content-Digest header (RFC 9530), in hex. */
function declaredDigest(request: FastifyRequest): string | undefined {
  const header = request.headers["content-digest"];
  if (header === undefined) return undefined;
  const base64 = /(?:^|,)\s*sha-256=:([^:]*):/i.exec(String(header))?.[1];
  if (base64 === undefined) {
    throw new AppError(
      "unprocessable",
      "Content-Digest must have the form sha-256=:BASE64:.",
    );
  }
  return Buffer.from(base64, "base64").toString("hex");
}

export function uploadRoutes(app: FastifyInstance, ctx: Context): void {
  app.post("/projects/:id/versions", async (request, reply) => {
    const file = {
      ...parse(newVersionSchema, request.body),
      ownerId: request.caller.userId,
      projectId: param(request, "id"),
    };
    const id = await createVersion(ctx, file, (create) =>
      createOnce(ctx, request, create),
    );
    return reply.code(201).send(await getVersion(ctx, request.caller, id));
  });

  app.get("/versions/:id/parts", async (request) =>
    describeParts(ctx, request.caller.userId, param(request, "id")),
  );

  app.post("/versions/:id/audio", async (request, reply) => {
    const { part } = parse(partQuerySchema, request.query);
    if (!(request.body instanceof Readable)) {
      throw new AppError(
        "unsupported_format",
        "Send the part's bytes as application/octet-stream.",
      );
    }
    await receivePart(ctx, request.caller.userId, param(request, "id"), {
      number: part,
      body: request.body,
      digest: declaredDigest(request),
    });
    return reply.code(204).send();
  });

  app.post("/versions/:id/retry", async (request) => {
    const id = param(request, "id");
    const retry = parse(retrySchema, request.body ?? {});
    await retryUpload(ctx, request.caller.userId, id, retry);
    return getVersion(ctx, request.caller, id);
  });

  app.post("/versions/:id/discard", async (request, reply) => {
    await discardVersion(ctx, request.caller.userId, param(request, "id"));
    return reply.code(204).send();
  });

  app.post("/versions/:id/repair", async (request) => {
    const id = param(request, "id");
    await startRepair(ctx, request.caller.userId, id);
    return getVersion(ctx, request.caller, id);
  });
}
