import { once } from "node:events";
import { request, type IncomingMessage } from "node:http";

/** For what fetch will not do: set Host, or leave a body unread or encoded. */
export async function rawRequest(
  baseUrl: string,
  method: string,
  path: string,
  headers: Record<string, string> = {},
  json?: unknown,
): Promise<IncomingMessage> {
  const sent = request(baseUrl, {
    method,
    path,
    agent: false,
    headers: { "content-type": "application/json", ...headers },
  });
  sent.end(JSON.stringify(json));
  return (await once(sent, "response"))[0];
}
