import { extname } from "node:path";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { AppError } from "../errors";
import { packagePath } from "../packageRoot";
import { param } from "./support/input";
import { PUBLIC } from "./support/requireSignIn";
import { sendStaticFile } from "./support/staticFiles";

const WEB_BUILD = packagePath("apps/mobile/dist");

// Only our own scripts run. Data may come from anywhere, since the app can be
// pointed at another server.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "font-src 'self' data:",
  "img-src * data: blob:",
  "media-src * data: blob:",
  "connect-src * ws: wss: data: blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'none'",
].join("; ");

async function sendWebApp(
  request: FastifyRequest,
  reply: FastifyReply,
  name: string,
): Promise<void> {
  reply.header("content-security-policy", CONTENT_SECURITY_POLICY);
  if (await sendStaticFile(request, reply, WEB_BUILD, name)) return;
  if (extname(name)) throw new AppError("not_found", "File not found.");
  // Any other path is one of the app's own screens.
  if (await sendStaticFile(request, reply, WEB_BUILD, "index.html")) return;
  throw new AppError("not_found", "The web app is not built. Run npm start.");
}

export function webAppRoutes(app: FastifyInstance): void {
  app.get("/", PUBLIC, async (_request, reply) => reply.redirect("/app"));
  app.get("/app", PUBLIC, (request, reply) => sendWebApp(request, reply, ""));
  app.get("/app/*", PUBLIC, (request, reply) =>
    sendWebApp(request, reply, param(request, "*")),
  );
}
