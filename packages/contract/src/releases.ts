import { boolean, object, string, type InferType } from "yup";

import { calendarDateField } from "./calendarDate";
import { idSchema, line } from "./common";
import { upcField } from "./productCodes";
import { projectListFields } from "./projectList";

export const MILESTONES = [
  "mixing",
  "mastering",
  "artwork",
  "submitted",
  "social",
  "press",
] as const;
export type Milestone = (typeof MILESTONES)[number];
export type Milestones = Record<Milestone, boolean>;

const RELEASE_STATUSES = ["planned", "in_progress", "released"] as const;
export type ReleaseStatus = (typeof RELEASE_STATUSES)[number];

export interface Release {
  id: string;
  ownerId: string;
  title: string;
  targetDate: string | null;
  projectIds: string[];
  milestones: Milestones;
  status: ReleaseStatus;
  upc: string | null;
  releaseDate: string | null;
  createdAt: string;
}

export const RELEASE_LIMITS = { title: 120, perAccount: 1000 } as const;

export function eachMilestone<Value>(
  valueOf: (milestone: Milestone) => Value,
): Record<Milestone, Value> {
  return Object.fromEntries(
    MILESTONES.map((milestone) => [milestone, valueOf(milestone)]),
  ) as Record<Milestone, Value>;
}

export function openMilestones(milestones: Milestones): Milestone[] {
  return MILESTONES.filter((milestone) => !milestones[milestone]);
}

/** Only the user says that a release is out; the ticks decide the rest. */
export function releaseStatus(
  milestones: Milestones,
  isReleased: boolean,
): ReleaseStatus {
  if (isReleased) return "released";
  return Object.values(milestones).includes(true) ? "in_progress" : "planned";
}

const title = line("Title", RELEASE_LIMITS.title).min(1, "Enter a title");

export const releasePatchSchema = object({
  title,
  targetDate: calendarDateField("Target date"),
  upc: upcField,
  releaseDate: calendarDateField("Release date"),
  /** Only the milestones that changed. */
  milestones: object(eachMilestone(() => boolean()))
    .default(undefined)
    .optional(),
  status: string().oneOf(RELEASE_STATUSES),
  ...projectListFields,
});
export type ReleasePatch = InferType<typeof releasePatchSchema>;

export const newReleaseSchema = releasePatchSchema
  .omit(["baseProjectIds"])
  .shape({ id: idSchema, title: title.required("Enter a title") });
export type NewRelease = InferType<typeof newReleaseSchema>;
