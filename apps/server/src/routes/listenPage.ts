import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import { AppError } from "../errors";
import { packagePath } from "../packageRoot";
import { param } from "./support/input";
import { PUBLIC } from "./support/requireSignIn";
import { sendStaticFile } from "./support/staticFiles";

const PAGE_BUILD = packagePath("apps/listen/dist");

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "media-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "require-trusted-types-for 'script'",
].join("; ");

async function send(
  request: FastifyRequest,
  reply: FastifyReply,
  name: string,
): Promise<void> {
  reply.header("content-security-policy", CONTENT_SECURITY_POLICY);
  if (!(await sendStaticFile(request, reply, PAGE_BUILD, name))) {
    throw new AppError("not_found", "File not found.");
  }
}

/** The page is the same for every link, and asks `/share` what to show. */
export function listenPageRoutes(app: FastifyInstance): void {
  for (const url of ["/listen/:linkId", "/listen/:linkId/"]) {
    app.get(url, PUBLIC, (request, reply) =>
      send(request, reply, "index.html"),
    );
  }
  app.get("/listen/assets/:file", PUBLIC, (request, reply) =>
    send(request, reply, `assets/${param(request, "file")}`),
  );
}
