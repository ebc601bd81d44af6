import { array, object, type InferType } from "yup";

import { figure } from "./common";
import type { Loudness } from "./versions";

// A 32-bit float file can hold any level between these.
const level = figure().min(-1000).max(1000);

export const LOUDNESS_LIMITS = { curvePoints: 1000, seconds: 86_400 } as const;

export const measurementSchema = object({
  integratedLufs: level.nullable().defined(),
  peakDbfs: level.nullable().defined(),
  measuredSec: figure().min(0).max(LOUDNESS_LIMITS.seconds).required(),
  shortTerm: object({
    stepSec: figure().positive().max(LOUDNESS_LIMITS.seconds).required(),
    lufs: array(level.required()).max(LOUDNESS_LIMITS.curvePoints).required(),
  }).required(),
});
export type NewMasterCheck = InferType<typeof measurementSchema>;

export type MasterCheck = NewMasterCheck & Loudness;

export interface SavedMasterCheck {
  /** Null until the version has been measured. */
  check: MasterCheck | null;
}
