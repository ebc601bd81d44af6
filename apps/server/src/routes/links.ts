import type { FastifyInstance } from "fastify";

import { pageQuerySchema } from "@mixver/contract/common";

import type { Context } from "../context";
import {
  createLink,
  listLinks,
  readLink,
  revokeLink,
} from "../services/sharing/links";
import { createOnce } from "./support/createOnce";
import { param, parse } from "./support/input";

export function linkRoutes(app: FastifyInstance, ctx: Context): void {
  app.get("/versions/:id/links", (request) =>
    listLinks(
      ctx,
      request.caller.userId,
      param(request, "id"),
      parse(pageQuerySchema, request.query),
    ),
  );

  app.post("/versions/:id/links", async (request, reply) => {
    const { userId } = request.caller;
    const id = await createOnce(ctx, request, (tx) =>
      createLink(tx, userId, param(request, "id")),
    );
    return reply.code(201).send(await readLink(ctx, userId, id));
  });

  app.delete("/links/:id", (request) =>
    revokeLink(ctx, request.caller.userId, param(request, "id")),
  );
}
