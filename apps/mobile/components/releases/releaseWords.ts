import type { Milestone, Release } from "@mixver/contract/releases";

import { formatCalendarDate } from "@/lib/format";

export const MILESTONE_WORDS: Record<
  Milestone,
  { done: string; open: string }
> = {
  mixing: { done: "Mixing done", open: "Mixing" },
  mastering: { done: "Mastering done", open: "Mastering" },
  artwork: { done: "Artwork ready", open: "Artwork" },
  submitted: { done: "Submitted to stores", open: "Stores" },
  social: { done: "Social posts out", open: "Social posts" },
  press: { done: "Press release sent", open: "Press release" },
};

export function describeDate({
  status,
  releaseDate,
  targetDate,
}: Release): string {
  if (status === "released" && releaseDate) {
    return `Out ${formatCalendarDate(releaseDate)}`;
  }
  return targetDate
    ? `Target ${formatCalendarDate(targetDate)}`
    : "No target date";
}
