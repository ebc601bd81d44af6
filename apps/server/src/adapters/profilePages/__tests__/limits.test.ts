import { gzipSync } from "node:zlib";
import { describe, expect, it } from "vitest";

import { PROFILE_LIMITS } from "@mixver/contract/catalog";
import { albumPage, profilePage } from "@mixver/testkit/musicSite";

import { readMarkup } from "../markup";
import { redirectTo, useSite } from "./site";

const fixture = useSite();
const album = albumPage("Night Drive");
const numbers = (count) => Array.from({ length: count }, (_, at) => at);
const albumLinks = (count) =>
  profilePage(
    Object.fromEntries(numbers(count).map((at) => [`/album/${at}`, "Link"])),
  );
const neverEnding = (_request, response) => response.write("<p>");

const gzipped = (size) => (_request, response) =>
  response
    .writeHead(200, { "content-encoding": "gzip" })
    .end(gzipSync(album.padEnd(size)));

describe("a sync's limits", () => {
  it.each([
    ["pageBytes", "too large", (size) => ({ "/artist": gzipped(size) })],
    [
      "nesting",
      "too complex",
      (depth) => ({ "/artist": album + "<div>".repeat(depth) }),
    ],
    [
      "elements",
      "too complex",
      (count) => ({ "/artist": album + "<br>".repeat(count - 1) }),
    ],
    [
      "releases",
      "more than 500",
      (count) => ({ "/artist": albumLinks(count) }),
    ],
    [
      "redirects",
      "too many times",
      (count) => ({
        ...Object.fromEntries(
          numbers(count).map((at) => [`/${at}`, redirectTo(`/${at + 1}`)]),
        ),
        "/artist": redirectTo("/1"),
        [`/${count}`]: album,
      }),
    ],
  ])("reads up to its %s and no further", async (limit, refusal, pagesOf) => {
    const most = PROFILE_LIMITS[limit];
    expect(await fixture.read(pagesOf(most))).not.toEqual([]);
    await expect(fixture.read(pagesOf(most + 1))).rejects.toThrow(refusal);
  });

  it("names releases past the page limit by their links", async () => {
    const { pages } = PROFILE_LIMITS;
    const titles = await fixture.titles({
      ...Object.fromEntries(
        numbers(pages).map((at) => [`/album/${at}`, album]),
      ),
      "/artist": albumLinks(pages),
    });
    expect(titles).toEqual([...Array(pages - 1).fill("Night Drive"), "Link"]);
    expect(fixture.site.requests).toHaveLength(pages);
  });

  it.each(["pageMs", "totalMs"])(
    "gives up on a page that never ends at %s",
    async (limit) => {
      const limits = { pageMs: 600_000, totalMs: 600_000, [limit]: 50 };
      await expect(
        fixture.read({ "/artist": neverEnding }, limits),
      ).rejects.toThrow("did not answer");
    },
  );

  it("lets other work run while it parses, and stops when its time is up", async () => {
    const html = '<b itemprop="name">'.repeat(500) + "&amp;".repeat(600_000);
    const timeUp = new AbortController();
    const reading = readMarkup(
      `<p itemscope>${html}`,
      PROFILE_LIMITS,
      timeUp.signal,
    );
    setImmediate(() => timeUp.abort());
    await expect(reading).rejects.toThrow("too long");
  });

  it("survives JSON-LD that is nested very deeply", async () => {
    const deep = "[".repeat(200_000) + "]".repeat(200_000);
    const page = `<script type="application/ld+json">${deep}</script>${album}`;
    expect(await fixture.titles({ "/artist": page })).toEqual(["Night Drive"]);
  });
});
