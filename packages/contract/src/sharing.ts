// The listening page imports this file, so it stays free of yup.

export const SHARING_LIMITS = {
  authorName: 40,
  commentText: 1000,
  linkIdLength: 22,
  linksPerVersion: 100,
  commentsPerVersion: 2000,
  commentsPerLink: 1000,
  commentsPerSessionHour: 30,
  /** Holds even for a listener who drops the session cookie. */
  commentsPerLinkHour: 300,
} as const;

export const LINK_INACTIVE = "This link is no longer active";

/** What a listener may see of a comment. */
export interface SharedComment {
  id: string;
  authorName: string;
  timeSec: number;
  text: string;
  createdAt: string;
}

/** All that a link shows of a version. */
export interface SharedMix {
  title: string;
  artistName: string;
  label: string;
  number: number;
  durationSec: number;
  /** False when the bounce itself is an MP3 or AAC file. */
  lossless: boolean;
  audioUrl: string;
  dataSaverUrl: string | null;
  artworkUrl: string | null;
  thumbnailUrl: string | null;
  peaks: number[];
  comments: SharedComment[];
}

/** The comments in song order, with `comment` among them exactly once. */
export function withComment<Item extends SharedComment>(
  comments: readonly Item[],
  comment: Item,
): Item[] {
  const others = comments.filter(({ id }) => id !== comment.id);
  const later = others.findIndex(
    ({ timeSec, createdAt }) =>
      timeSec > comment.timeSec ||
      (timeSec === comment.timeSec && createdAt > comment.createdAt),
  );
  others.splice(later === -1 ? others.length : later, 0, comment);
  return others;
}
