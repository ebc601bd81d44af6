import type { FastifyInstance } from "fastify";

import { pageQuerySchema } from "@mixver/contract/common";
import {
  newFeedCommentSchema,
  newPostSchema,
  newReportSchema,
} from "@mixver/contract/feed";

import type { Context } from "../context";
import {
  commentOnPost,
  listPostComments,
  readPostComment,
  removePostComment,
} from "../services/feed/comments";
import {
  listPosts,
  publishPost,
  readPost,
  removePost,
} from "../services/feed/posts";
import { fileReport } from "../services/feed/reports";
import { createOnce } from "./support/createOnce";
import { param, parse } from "./support/input";

export function feedRoutes(app: FastifyInstance, ctx: Context): void {
  app.get("/feed", async ({ caller, query }) =>
    listPosts(ctx, caller.userId, parse(pageQuerySchema, query)),
  );

  app.post("/feed", async (request, reply) => {
    const { userId } = request.caller;
    const post = parse(newPostSchema, request.body);
    const id = await createOnce(ctx, request, (tx) =>
      publishPost(tx, userId, post),
    );
    return reply.code(201).send(await readPost(ctx, userId, id));
  });

  app.get("/feed/:id", async (request) =>
    readPost(ctx, request.caller.userId, param(request, "id")),
  );

  app.delete("/feed/:id", async (request, reply) => {
    await removePost(ctx, request.caller.userId, param(request, "id"));
    return reply.code(204).send();
  });

  app.get("/feed/:id/comments", async (request) => {
    const page = parse(pageQuerySchema, request.query);
    return listPostComments(
      ctx,
      request.caller.userId,
      param(request, "id"),
      page,
    );
  });

  app.post("/feed/:id/comments", async (request, reply) => {
    const { userId } = request.caller;
    const comment = parse(newFeedCommentSchema, request.body);
    const id = await createOnce(ctx, request, (tx) =>
      commentOnPost(tx, userId, param(request, "id"), comment),
    );
    return reply.code(201).send(await readPostComment(ctx, userId, id));
  });

  app.delete("/feed/comments/:id", async (request, reply) => {
    await removePostComment(ctx, request.caller.userId, param(request, "id"));
    return reply.code(204).send();
  });

  app.post("/reports", async ({ caller, body }, reply) => {
    await fileReport(ctx, caller.userId, parse(newReportSchema, body));
    return reply.code(204).send();
  });
}
