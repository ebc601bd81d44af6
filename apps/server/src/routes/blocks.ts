import type { FastifyInstance } from "fastify";

import { pageQuerySchema } from "@mixver/contract/common";

import type { Context } from "../context";
import {
  blockUser,
  listBlockedUsers,
  unblockUser,
} from "../services/feed/blockedUsers";
import { param, parse } from "./support/input";

export function blockRoutes(app: FastifyInstance, ctx: Context): void {
  app.get("/blocks", async ({ caller, query }) =>
    listBlockedUsers(ctx, caller.userId, parse(pageQuerySchema, query)),
  );

  app.put("/blocks/:id", async (request, reply) => {
    await blockUser(ctx, request.caller.userId, param(request, "id"));
    return reply.code(204).send();
  });

  app.delete("/blocks/:id", async (request, reply) => {
    await unblockUser(ctx, request.caller.userId, param(request, "id"));
    return reply.code(204).send();
  });
}
