import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { homeSummary } from "../services/versions/reading";

export function homeRoutes(app: FastifyInstance, ctx: Context): void {
  app.get("/home", async (request) => homeSummary(ctx, request.caller));
}
