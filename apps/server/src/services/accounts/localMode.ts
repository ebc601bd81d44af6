import type { IncomingHttpHeaders } from "node:http";

import { isLoopback, type Settings } from "../../settings";

const FORWARDING_HEADER =
  /^(forwarded|via|x-forwarded(-.+)?|x-original-(host|forwarded-for)|.+-(real|client|connecting)-ip)$/;

/**
 * Whether a request plainly comes from this computer's own user: not through a
 * proxy or tunnel, not by a DNS name that was pointed at loopback, and not from
 * another site's page in their browser.
 */
export function isLocalRequest(
  { local, corsOrigins }: Settings,
  headers: IncomingHttpHeaders,
): boolean {
  if (!local) return false;
  const { host, origin } = headers;
  const address = URL.parse(`http://${host}`);
  if (!address || !isLoopback(address.hostname)) return false;
  if (origin && origin !== address.origin && !corsOrigins.includes(origin)) {
    return false;
  }
  return !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
}
