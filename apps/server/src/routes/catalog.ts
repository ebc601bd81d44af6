import type { FastifyInstance } from "fastify";

import {
  catalogPatchSchema,
  newCatalogItemSchema,
} from "@mixver/contract/catalog";

import type { Context } from "../context";
import {
  createCatalogItem,
  deleteCatalogItem,
  editCatalogItem,
  getCatalogItem,
  listCatalog,
} from "../services/releases/catalog";
import { syncCatalog } from "../services/releases/catalogSync";
import { addResourceRoutes } from "./support/resource";

export function catalogRoutes(app: FastifyInstance, ctx: Context): void {
  addResourceRoutes(app, ctx, "/catalog", {
    newSchema: newCatalogItemSchema,
    patchSchema: catalogPatchSchema,
    list: listCatalog,
    get: getCatalogItem,
    create: createCatalogItem,
    edit: editCatalogItem,
    remove: deleteCatalogItem,
  });

  app.post("/catalog/sync", (request) =>
    syncCatalog(ctx, request.caller.userId),
  );
}
