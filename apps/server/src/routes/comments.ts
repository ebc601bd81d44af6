import type { FastifyInstance } from "fastify";

import {
  newCommentSchema,
  readCommentsSchema,
} from "@mixver/contract/comments";
import { pageQuerySchema } from "@mixver/contract/common";

import type { Context } from "../context";
import {
  addOwnComment,
  deleteComment,
  listComments,
  listUnreadComments,
  markRead,
  readNotice,
} from "../services/sharing/comments";
import { createOnce } from "./support/createOnce";
import { param, parse } from "./support/input";

export function commentRoutes(app: FastifyInstance, ctx: Context): void {
  app.get("/versions/:id/comments", (request) =>
    listComments(
      ctx,
      request.caller.userId,
      param(request, "id"),
      parse(pageQuerySchema, request.query),
    ),
  );

  app.post("/versions/:id/comments", async (request, reply) => {
    const { userId } = request.caller;
    const input = parse(newCommentSchema, request.body);
    const id = await createOnce(ctx, request, (tx) =>
      addOwnComment(tx, userId, param(request, "id"), input),
    );
    const { comment } = await readNotice(ctx, userId, id);
    return reply.code(201).send(comment);
  });

  app.get("/comments/unread", (request) =>
    listUnreadComments(
      ctx,
      request.caller.userId,
      parse(pageQuerySchema, request.query),
    ),
  );

  app.post("/comments/read", async (request, reply) => {
    const { ids } = parse(readCommentsSchema, request.body);
    await markRead(ctx, request.caller.userId, ids);
    return reply.code(204).send();
  });

  app.delete("/comments/:id", async (request, reply) => {
    await deleteComment(ctx, request.caller.userId, param(request, "id"));
    return reply.code(204).send();
  });
}
