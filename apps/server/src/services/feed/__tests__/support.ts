import { beforeAll } from "vitest";

import type { Page } from "@mixver/contract/common";
import type {
  FeedComment,
  FeedPost,
  ReportTarget,
} from "@mixver/contract/feed";
import type { ApiClient } from "@mixver/testkit/client";

import { useTestServer } from "../../../__tests__/harness";
import { shortWav, skipEncoding } from "../../versions/__tests__/support";

export function useFeedServer() {
  const server = useTestServer();
  beforeAll(() => void skipEncoding(server.ctx));
  return server;
}

export async function readyMix(artist: ApiClient, title?: string) {
  return artist.upload((await artist.createProject(title)).id, shortWav());
}

export async function publish(
  artist: ApiClient,
  title?: string,
  caption?: string,
) {
  const version = await readyMix(artist, title);
  const post = await artist.post<FeedPost>("/feed", {
    versionId: version.id,
    caption,
  });
  return { version, post };
}

export function comment(author: ApiClient, post: FeedPost, text = "Nice") {
  return author.post<FeedComment>(`/feed/${post.id}/comments`, { text });
}

export function report(reporter: ApiClient, target: ReportTarget) {
  return reporter.post("/reports", { ...target, reason: "spam" });
}

export async function idsAt(reader: ApiClient, path: string) {
  return (await reader.get<Page<{ id: string }>>(path)).items.map(
    ({ id }) => id,
  );
}

export async function statusOf(
  client: ApiClient,
  ...request: Parameters<ApiClient["send"]>
) {
  return (await client.send(...request)).status;
}
