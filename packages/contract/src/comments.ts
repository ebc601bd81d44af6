import { array, object, type InferType } from "yup";

import { figure, idSchema, line, longText } from "./common";
import { SHARING_LIMITS, type SharedComment } from "./sharing";

export interface Comment extends SharedComment {
  versionId: string;
  /** Null for a comment that the owner wrote in the app. */
  shareLinkId: string | null;
  authorUserId: string | null;
  /** When the owner first saw it; null while it is unread. */
  readAt: string | null;
}

/** A comment, with enough of its version to word an alert. */
export interface CommentNotice {
  comment: Comment;
  projectId: string;
  projectTitle: string;
  versionNumber: number;
}

export const newCommentSchema = object({
  id: idSchema,
  timeSec: figure()
    .typeError("The time must be a number of seconds")
    .required("Say at what time the comment belongs"),
  text: longText("A comment", SHARING_LIMITS.commentText)
    .transform((text: unknown) =>
      typeof text === "string" ? text.replace(/\r\n?/g, "\n").trim() : text,
    )
    .required("Write a comment first"),
});
export type NewComment = InferType<typeof newCommentSchema>;

export const listenerCommentSchema = newCommentSchema.omit(["id"]).shape({
  authorName: line("A name", SHARING_LIMITS.authorName).required(
    "Enter your name",
  ),
});
export type ListenerComment = InferType<typeof listenerCommentSchema>;

export const readCommentsSchema = object({
  ids: array(idSchema.required())
    .min(1)
    .max(SHARING_LIMITS.commentsPerVersion)
    .required(),
});
