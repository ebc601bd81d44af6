import type { FastifyInstance } from "fastify";

import {
  codeRequestSchema,
  profilePatchSchema,
  verifySchema,
} from "@mixver/contract/account";

import type { Context } from "../context";
import {
  deleteAccount,
  editProfile,
  readUser,
  signIn,
} from "../services/accounts/accounts";
import { isLocalRequest } from "../services/accounts/localMode";
import { endSession } from "../services/accounts/sessions";
import { sendCode } from "../services/accounts/signInCodes";
import { parse } from "./support/input";
import { PUBLIC } from "./support/requireSignIn";

export function accountRoutes(app: FastifyInstance, ctx: Context): void {
  app.post("/auth/code", PUBLIC, async ({ body, headers, ip }) =>
    sendCode(ctx, parse(codeRequestSchema, body).email, {
      address: ip,
      isLocal: isLocalRequest(ctx.settings, headers),
    }),
  );

  app.post("/auth/verify", PUBLIC, async ({ body, headers }) =>
    signIn(
      ctx,
      parse(verifySchema, body),
      isLocalRequest(ctx.settings, headers),
    ),
  );

  app.post("/auth/sign-out", async ({ caller }, reply) => {
    await endSession(ctx, caller.sessionId);
    return reply.code(204).send();
  });

  app.get("/me", async ({ caller }) => readUser(ctx, caller.userId));

  app.patch("/me", async ({ caller, body }) =>
    editProfile(ctx, caller.userId, parse(profilePatchSchema, body)),
  );

  app.delete("/me", async ({ caller }, reply) => {
    await deleteAccount(ctx, caller.userId);
    return reply.code(204).send();
  });
}
