import type { FastifyInstance } from "fastify";

import {
  newReleaseSchema,
  releasePatchSchema,
} from "@mixver/contract/releases";

import type { Context } from "../context";
import {
  createRelease,
  deleteRelease,
  editRelease,
  getRelease,
  listReleases,
} from "../services/releases/releases";
import { addResourceRoutes } from "./support/resource";

export function releaseRoutes(app: FastifyInstance, ctx: Context): void {
  addResourceRoutes(app, ctx, "/releases", {
    newSchema: newReleaseSchema,
    patchSchema: releasePatchSchema,
    list: listReleases,
    get: getRelease,
    create: createRelease,
    edit: editRelease,
    remove: deleteRelease,
  });
}
