import type { FastifyInstance } from "fastify";

import type { Caller, Context } from "../../context";
import { isLocalRequest } from "../../services/accounts/localMode";
import { authenticate } from "../../services/accounts/sessions";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Opens a route to callers who are not signed in. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export const PUBLIC = { config: { public: true } };

/** Every route needs a token unless it says otherwise; no body is read before. */
export function requireSignIn(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest("caller");
  app.addHook("onRequest", async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const { headers } = request;
    const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1];
    const isLocal = isLocalRequest(ctx.settings, headers);
    request.caller = await authenticate(ctx, token, isLocal);
  });
}
