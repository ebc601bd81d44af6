import { mediaUrl } from "@/lib/api/client";
import {
  deleteKeptFiles,
  openKeptFile,
  saveKeptFile,
} from "@/lib/device/keptFiles";
import {
  useKeptFiles,
  useKeptVersions,
  type KeptVersion,
} from "@/stores/keptStore";
import { accountKey } from "@/stores/session";
import { withoutLinks, type Track, type TrackLinks } from "./track";

const downloads = new Map<string, AbortController>();

function without<Value>(
  table: Record<string, Value>,
  id: string,
): Record<string, Value> {
  const { [id]: _removed, ...others } = table;
  return others;
}

function showProgress(id: string, fraction: number): void {
  const { progress } = useKeptFiles.getState();
  const rounded = Math.max(0, Math.floor(fraction * 100)) / 100;
  if (progress[id] === rounded || !downloads.has(id)) return;
  useKeptFiles.setState({ progress: { ...progress, [id]: rounded } });
}

function forget(id: string): void {
  useKeptVersions.setState(({ kept }) => ({ kept: without(kept, id) }));
  useKeptFiles.setState(({ uris }) => ({ uris: without(uris, id) }));
}

async function open(account: string, version: KeptVersion): Promise<void> {
  const { track, audioFile, artworkFile } = version;
  const audio = await openKeptFile(account, audioFile);
  const artwork = artworkFile && (await openKeptFile(account, artworkFile));
  if (account !== accountKey()) return;
  // The system may have cleared the storage; the version then streams again.
  if (!audio) return forget(track.id);
  useKeptFiles.setState(({ uris }) => ({
    uris: { ...uris, [track.id]: { audio, artwork } },
  }));
}

export async function openKeptVersions(account: string): Promise<void> {
  const versions = Object.values(useKeptVersions.getState().kept);
  await Promise.all(versions.map((version) => open(account, version)));
}

async function download(
  account: string,
  track: Track,
  { audioUrl, thumbnailUrl }: TrackLinks,
  signal: AbortSignal,
): Promise<KeptVersion> {
  // iOS picks a decoder for a local file by its extension alone.
  const audioFile = `${track.id}.${audioUrl.split(".").at(-1)}`;
  const artworkFile = thumbnailUrl && `${track.id}.artwork.jpg`;
  let sizeBytes = await saveKeptFile(account, audioFile, mediaUrl(audioUrl), {
    signal,
    onProgress: (fraction) => showProgress(track.id, fraction),
  });
  if (thumbnailUrl && artworkFile) {
    const url = mediaUrl(thumbnailUrl);
    sizeBytes += await saveKeptFile(account, artworkFile, url, { signal });
  }
  return { track: withoutLinks(track), audioFile, artworkFile, sizeBytes };
}

/** Downloads the full-quality audio and the artwork. Rejects if that fails. */
export async function keepVersion(track: Track): Promise<void> {
  const { id, links } = track;
  const account = accountKey();
  if (!account || !links || downloads.has(id)) return;
  const controller = new AbortController();
  downloads.set(id, controller);
  showProgress(id, 0);
  try {
    const version = await download(account, track, links, controller.signal);
    if (controller.signal.aborted) throw new Error("Cancelled");
    useKeptVersions.setState(({ kept }) => ({
      kept: { ...kept, [id]: version },
    }));
    await open(account, version);
  } catch (error) {
    await deleteKeptFiles(account, `${id}.`);
    if (!controller.signal.aborted) throw error;
  } finally {
    downloads.delete(id);
    useKeptFiles.setState(({ progress }) => ({
      progress: without(progress, id),
    }));
  }
}

/** Cancels the download, or deletes the finished copy. */
export async function releaseVersion(id: string): Promise<void> {
  downloads.get(id)?.abort();
  const account = accountKey();
  if (!account || !useKeptVersions.getState().kept[id]) return;
  forget(id);
  await deleteKeptFiles(account, `${id}.`);
}

export function closeKeptVersions(): void {
  for (const controller of downloads.values()) controller.abort();
  useKeptFiles.setState({ uris: {} });
}

export async function releaseAllVersions(): Promise<void> {
  const account = accountKey();
  useKeptVersions.setState({ kept: {} });
  closeKeptVersions();
  if (account) await deleteKeptFiles(account);
}
