import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface MusicSite {
  url: string;
  /** As PROFILE_ALLOW_HOSTS names it. */
  host: string;
  /** HTML or a handler for each path; any other path is a 404. */
  pages: Record<string, string | RequestListener>;
  /** The paths asked for so far. */
  requests: string[];
  close(): Promise<void>;
}

/** A streaming site on a free loopback port. */
export async function startMusicSite(): Promise<MusicSite> {
  const server = createServer((request, response) => {
    const [path = ""] = request.url!.split("?");
    site.requests.push(path);
    const page = site.pages[path];
    if (typeof page === "function") return page(request, response);
    response.writeHead(page ? 200 : 404, { "content-type": "text/html" });
    response.end(page);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const site: MusicSite = {
    url: `http://${host}`,
    host,
    pages: {},
    requests: [],
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
  return site;
}

export function jsonLd(record: unknown): string {
  return `<script type="application/ld+json">${JSON.stringify(record)}</script>`;
}

export function openGraph(properties: Record<string, string>): string {
  return Object.entries(properties)
    .map(([name, content]) => `<meta property="${name}" content="${content}">`)
    .join("");
}

export function albumPage(name: string, properties = {}): string {
  return jsonLd({ "@type": "MusicAlbum", name, ...properties });
}

/** Low Tide's profile, with a link for each path and its text. */
export function profilePage(links: Record<string, string>): string {
  const anchors = Object.entries(links).map(
    ([path, text]) => `<a href="${path}">${text}</a>`,
  );
  return (
    openGraph({ "og:type": "profile", "og:title": "Low Tide" }) +
    anchors.join("")
  );
}
