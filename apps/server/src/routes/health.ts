import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { checkHealth } from "../services/health";
import { PUBLIC } from "./support/requireSignIn";

export function healthRoutes(app: FastifyInstance, ctx: Context): void {
  app.get("/health", PUBLIC, async () => {
    await checkHealth(ctx);
    return { status: "ok" };
  });
}
