import pLimit from "p-limit";

import { PROFILE_LIMITS, type ProfileLimits } from "@mixver/contract/catalog";

import { pageId } from "./addresses";
import { createGuardedAgent } from "./addressGuard";
import { creditsOthersOnly, sharesPage } from "./credits";
import type { Visit } from "./download";
import { findLeads, type Lead } from "./leads";
import { readPage, type Page } from "./page";
import { ProfileError } from "./profileError";
import type { DescribedRelease, ReleaseFacts } from "./release";
import { flatMapInSlices } from "./slices";

const PAGES_AT_ONCE = 4;

export interface FoundRelease extends ReleaseFacts {
  externalId: string;
  /** The address that the profile links to, which may not be the canonical one. */
  listedAs: string;
  /** False when only the profile's mention of it could be read. */
  isFromOwnPage: boolean;
}

export interface ProfilePages {
  /** At least one release, or a ProfileError. */
  readReleases(link: string): Promise<FoundRelease[]>;
}

interface Candidate extends DescribedRelease {
  source: Omit<FoundRelease, keyof ReleaseFacts>;
}

/** A release whose page is out of reach is still known from the profile. */
async function readLinkedPage(
  url: URL,
  visit: Visit,
): Promise<Page | undefined> {
  try {
    return await readPage(url.href, visit);
  } catch (error) {
    if (error instanceof ProfileError) return undefined;
    throw error;
  }
}

function toCandidate(
  { id, listing }: Lead,
  page: Page | undefined,
): Candidate[] {
  if (!page?.release) {
    const source = { externalId: id, listedAs: id, isFromOwnPage: false };
    return listing && !page?.isMerchandise ? [{ ...listing, source }] : [];
  }
  const { facts } = page.release;
  return [
    {
      ...page.release,
      facts: {
        title: facts.title,
        releaseDate: facts.releaseDate ?? listing?.facts.releaseDate ?? null,
        isrc: facts.isrc ?? listing?.facts.isrc ?? null,
        upc: facts.upc ?? listing?.facts.upc ?? null,
      },
      source: {
        externalId: pageId(page.canonical),
        listedAs: id,
        isFromOwnPage: true,
      },
    },
  ];
}

/** Leaves out other artists' releases, and the tracks of the albums found. */
async function keepOwn(
  candidates: Candidate[],
  { artist }: Page,
): Promise<FoundRelease[]> {
  const own = await flatMapInSlices(candidates, (candidate) =>
    !creditsOthersOnly(candidate.artists, artist) ||
    sharesPage(candidate.publishers, artist)
      ? candidate
      : [],
  );
  const albumKeys = new Set(
    own
      .filter(({ albums }) => albums.names.length + albums.pages.length === 0)
      .flatMap(({ facts, source }) => [
        facts.title,
        source.externalId,
        source.listedAs,
      ]),
  );
  const standalone = await flatMapInSlices(own, (candidate) => {
    const { names, pages } = candidate.albums;
    const keys = [...names, ...pages.map(pageId)];
    return keys.some((key) => albumKeys.has(key)) ? [] : candidate;
  });
  const releases = new Map<string, FoundRelease>();
  for (const { facts, source } of standalone) {
    if (releases.get(source.externalId)?.isFromOwnPage) continue;
    releases.set(source.externalId, { ...facts, ...source });
  }
  return [...releases.values()];
}

async function readProfile(
  link: string,
  visit: Visit,
): Promise<FoundRelease[]> {
  const profile = await readPage(link, visit);
  if (profile.release) {
    const id = pageId(profile.canonical);
    const source = { externalId: id, listedAs: id, isFromOwnPage: true };
    return [{ ...profile.release.facts, ...source }];
  }
  const { pages, releases } = visit.limits;
  const leads = await findLeads(profile);
  if (leads.filter(({ listing }) => listing).length > releases) {
    throw new ProfileError(`The page lists more than ${releases} releases.`);
  }
  const toRead = new Set(leads.filter(({ url }) => url).slice(0, pages - 1));
  const inTurn = pLimit(PAGES_AT_ONCE);
  const candidates = await Promise.all(
    leads.map(async (lead) =>
      toCandidate(
        lead,
        toRead.has(lead)
          ? await inTurn(readLinkedPage, lead.url!, visit)
          : undefined,
      ),
    ),
  );
  return keepOwn(candidates.flat(), profile);
}

/** Reads public pages by their schema.org and OpenGraph markup, on any site. */
export function createProfilePages(
  allowHosts: string[],
  limits: ProfileLimits = PROFILE_LIMITS,
): ProfilePages {
  return {
    async readReleases(link) {
      const agent = createGuardedAgent(allowHosts);
      try {
        const deadline = performance.now() + limits.totalMs;
        const releases = await readProfile(link, { agent, limits, deadline });
        if (releases.length > 0) return releases;
        throw new ProfileError(
          "No release was found on that page. Try the link of one release.",
        );
      } finally {
        await agent.destroy();
      }
    },
  };
}
