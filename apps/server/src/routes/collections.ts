import type { FastifyInstance } from "fastify";

import {
  collectionPatchSchema,
  newCollectionSchema,
} from "@mixver/contract/collections";

import type { Context } from "../context";
import {
  createCollection,
  deleteCollection,
  editCollection,
  getCollection,
  listCollections,
} from "../services/releases/collections";
import { addResourceRoutes } from "./support/resource";

export function collectionRoutes(app: FastifyInstance, ctx: Context): void {
  addResourceRoutes(app, ctx, "/collections", {
    newSchema: newCollectionSchema,
    patchSchema: collectionPatchSchema,
    list: listCollections,
    get: getCollection,
    create: createCollection,
    edit: editCollection,
    remove: deleteCollection,
  });
}
