import { lookup } from "node:dns";
import { isIP, type LookupFunction } from "node:net";
import ipaddr from "ipaddr.js";
import { Agent, buildConnector } from "undici";

import { ProfileError } from "./profileError";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");
const DEFAULT_PORTS: Record<string, string> = {
  "http:": "80",
  "https:": "443",
};

export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  return (
    address.range() === "unicast" &&
    (address.kind() === "ipv4" || address.match(GLOBAL_IPV6))
  );
}

function refusal(): ProfileError {
  return new ProfileError(
    "The link leads to a private address, which this server does not read.",
  );
}

const lookUpPublic: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, { ...options, all: true }, (error, addresses) => {
    if (error) return callback(error, []);
    const isPublic = addresses.every(({ address }) => isPublicAddress(address));
    callback(isPublic ? null : refusal(), addresses);
  });
};

/**
 * Connects only to public addresses and to `allowHosts` ("host" or
 * "host:port"). The check is made as each socket opens, on the very addresses
 * that it will use, so a redirect or a changed DNS answer cannot get round it.
 */
export function createGuardedAgent(allowHosts: string[]): Agent {
  const allowed = new Set(allowHosts.map((host) => host.toLowerCase()));
  const connectAnywhere = buildConnector({});
  // With autoSelectFamily, Node asks the lookup for the list of all addresses.
  const connectPublic = buildConnector({
    lookup: lookUpPublic,
    autoSelectFamily: true,
  });
  return new Agent({
    connect(options, callback) {
      const { hostname, port, protocol } = options;
      const host = isIP(hostname) === 6 ? `[${hostname}]` : hostname;
      const names = [
        hostname,
        host,
        `${host}:${port || DEFAULT_PORTS[protocol]}`,
      ];
      if (names.some((name) => allowed.has(name))) {
        connectAnywhere(options, callback);
      } else if (isIP(hostname) && !isPublicAddress(hostname)) {
        callback(refusal(), null);
      } else {
        connectPublic(options, callback);
      }
    },
  });
}
