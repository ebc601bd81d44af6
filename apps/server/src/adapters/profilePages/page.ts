import { isFrontPage, pageId, webAddress } from "./addresses";
import { readCredits, type Credits } from "./credits";
import { download, type Visit } from "./download";
import { readMarkup, type Link, type Markup } from "./markup";
import {
  describeRelease,
  RELEASE_TYPES,
  type DescribedRelease,
} from "./release";
import { hasType, members, text, type Thing } from "./things";

const ARTIST_TYPES = ["MusicGroup", "Person"];
const OPEN_GRAPH_RELEASE = /^(music\.)?(album|song)$/;
const OPEN_GRAPH_ARTIST = /^(music\.)?(profile|band|musician)$/;

export interface Page {
  /** Where the page was read from. */
  url: URL;
  /** The address that the page gives as its own. */
  canonical: URL;
  /** Set when the page is about one release. */
  release?: DescribedRelease;
  isMerchandise: boolean;
  /** Whose page it is, when it is a profile. */
  artist: Credits;
  /** The releases that its structured data lists. */
  listed: Thing[];
  links: Link[];
}

export function addressOf(thing: Thing): string | undefined {
  return text(thing.url, thing["@id"]);
}

/** A page may describe its release twice: in JSON-LD and in microdata. */
function isOneRelease(releases: Thing[]): boolean {
  return new Set(releases.map(({ name }) => text(name))).size === 1;
}

function interpret(url: URL, { meta, links, things }: Markup): Page {
  const records = members(things);
  const releases = records.filter((thing) => hasType(thing, RELEASE_TYPES));
  const artists = records.filter((thing) => hasType(thing, ARTIST_TYPES));
  const declared = webAddress(
    text(meta.get("og:url"), meta.get("canonical")),
    url,
  );
  const ownIds = [pageId(url), pageId(declared ?? url)];
  const isThisPage = (thing: Thing): boolean => {
    const address = webAddress(addressOf(thing), declared ?? url);
    return !!address && ownIds.includes(pageId(address));
  };

  const kind = text(meta.get("og:type")) ?? "";
  const own = releases.filter(isThisPage);
  const subject = own[0] ?? (isOneRelease(releases) ? releases[0]! : {});
  // A profile may feature one album, and next year another.
  const onlyFeatures =
    artists.length > 0 || isFrontPage(url) || (declared && addressOf(subject));
  const isRelease =
    OPEN_GRAPH_RELEASE.test(kind) ||
    (!OPEN_GRAPH_ARTIST.test(kind) &&
      !artists.some(isThisPage) &&
      isOneRelease(onlyFeatures ? own : releases));

  // Some sites give their front page as the address of every page.
  const releaseAddress = [declared, webAddress(addressOf(subject), url)].find(
    (address) => address && !isFrontPage(address),
  );
  const canonical = (isRelease ? releaseAddress : declared) ?? url;
  const owner = artists.find(isThisPage) ?? artists[0] ?? {};
  return {
    url,
    canonical,
    release: isRelease ? describeRelease(subject, canonical, meta) : undefined,
    isMerchandise:
      !isRelease &&
      (kind.startsWith("product") ||
        records.some((thing) => hasType(thing, ["Product"]))),
    artist: readCredits(
      canonical,
      owner,
      text(meta.get("og:title")),
      canonical.href,
      url.href,
    ),
    listed: [
      ...releases,
      ...[owner.album, owner.albums, owner.track, owner.tracks].flatMap(
        (property) => members(property),
      ),
    ],
    links,
  };
}

export async function readPage(link: string, visit: Visit): Promise<Page> {
  const { limits, deadline } = visit;
  const ms = Math.floor(Math.min(limits.pageMs, deadline - performance.now()));
  const signal = ms > 0 ? AbortSignal.timeout(ms) : AbortSignal.abort();
  const { url, html } = await download(link, visit, signal);
  return interpret(url, await readMarkup(html, limits, signal));
}
