import type { FastifyInstance } from "fastify";

import { artChoiceSchema, artRequestSchema } from "@mixver/contract/art";
import { pageQuerySchema } from "@mixver/contract/common";

import type { Context } from "../context";
import { holdPlace, readAllowance } from "../services/art/allowance";
import {
  applyConcept,
  listArtJobs,
  readArtJob,
  runArtJob,
} from "../services/art/coverArt";
import { readProject } from "../services/projects/cards";
import { createOnce } from "./support/createOnce";
import { param, parse } from "./support/input";

export function artRoutes(app: FastifyInstance, ctx: Context): void {
  app.get("/art/allowance", async ({ caller }) =>
    readAllowance(ctx, caller.userId),
  );

  app.post("/art/generate", async (request, reply) => {
    const { caller } = request;
    const input = parse(artRequestSchema, request.body);
    let isReplay = true;
    const id = await createOnce(ctx, request, (tx) => {
      isReplay = false;
      return holdPlace(tx, caller.userId, input);
    });
    if (!isReplay) await runArtJob(ctx, caller.userId, id);
    return reply.code(201).send(await readArtJob(ctx, caller, id));
  });

  app.get("/projects/:id/art", async (request) => {
    const page = parse(pageQuerySchema, request.query);
    return listArtJobs(ctx, request.caller, param(request, "id"), page);
  });

  app.post("/art/:id/apply", async (request) => {
    const { caller } = request;
    const { concept } = parse(artChoiceSchema, request.body);
    const id = param(request, "id");
    const projectId = await applyConcept(ctx, caller.userId, id, concept);
    return readProject(ctx, caller, projectId);
  });
}
