import { object, string, type InferType, type StringSchema } from "yup";

import { idSchema, longText } from "./common";

/** Of its version, a post gives away the audio and the artwork only. */
export interface FeedPost {
  id: string;
  ownerId: string;
  /** For the post's own author only. */
  versionId?: string;
  artistName: string;
  title: string;
  caption: string;
  audioUrl: string | null;
  durationSec: number | null;
  artworkUrl: string | null;
  thumbnailUrl: string | null;
  commentCount: number;
  createdAt: string;
}

export interface FeedComment {
  id: string;
  postId: string;
  authorUserId: string;
  authorName: string;
  text: string;
  createdAt: string;
}

export interface BlockedUser {
  id: string;
  /** Their artist name, which the feed shows on posts and comments alike. */
  name: string;
}

export const FEED_LIMITS = {
  caption: 280,
  comment: 500,
  postsPerAccount: 1000,
  commentsPerPost: 2000,
  blocksPerAccount: 1000,
  /** Posts, comments and reports together, from one account. */
  writesPerMinute: 30,
} as const;

/** Unreviewed reports, from different users, that hide a post or a comment. */
export const REPORTS_TO_HIDE = 3;
export const REPORT_REASONS = ["spam", "abuse", "copyright", "other"] as const;

function paragraph(label: string, max: number): StringSchema {
  return longText(label, max).transform((text: unknown) =>
    typeof text === "string" ? text.trim() : text,
  );
}

export const newPostSchema = object({
  id: idSchema,
  versionId: idSchema.required("Name the version to post"),
  caption: paragraph("Caption", FEED_LIMITS.caption).default(""),
});
export type NewPost = InferType<typeof newPostSchema>;

export const newFeedCommentSchema = object({
  id: idSchema,
  text: paragraph("Comment", FEED_LIMITS.comment).required("Write a comment"),
});
export type NewFeedComment = InferType<typeof newFeedCommentSchema>;

export const newReportSchema = object({
  targetType: string()
    .oneOf(["post", "comment"] as const)
    .required(),
  targetId: idSchema.required(),
  reason: string().oneOf(REPORT_REASONS).required("Choose a reason"),
});
export type NewReport = InferType<typeof newReportSchema>;
export type ReportTarget = Pick<NewReport, "targetType" | "targetId">;
