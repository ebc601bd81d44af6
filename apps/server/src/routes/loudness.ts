import type { FastifyInstance } from "fastify";

import { measurementSchema } from "@mixver/contract/loudness";

import type { Context } from "../context";
import {
  meteringFile,
  readMasterCheck,
  saveMasterCheck,
} from "../services/versions/masterCheck";
import { param, parse } from "./support/input";
import { sendFile } from "./support/sendFile";

export function loudnessRoutes(app: FastifyInstance, ctx: Context): void {
  app.route({
    method: ["GET", "HEAD"],
    url: "/versions/:id/metering",
    async handler(request, reply) {
      const id = param(request, "id");
      const file = await meteringFile(ctx, request.caller.userId, id);
      reply.header("cache-control", "no-store");
      return sendFile(ctx, request, reply, file);
    },
  });

  app.get("/versions/:id/loudness", async (request) =>
    readMasterCheck(ctx, request.caller.userId, param(request, "id")),
  );

  app.put("/versions/:id/loudness", async (request) => {
    const { userId } = request.caller;
    const id = param(request, "id");
    const measurement = parse(measurementSchema, request.body);
    await saveMasterCheck(ctx, userId, id, measurement);
    return readMasterCheck(ctx, userId, id);
  });
}
