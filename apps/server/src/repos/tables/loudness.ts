export interface LoudnessRow {
  versionId: string;
  integratedLufs: number | null;
  peakDbfs: number | null;
  measuredSec: number;
  /** A ShortTermCurve as JSON. */
  shortTerm: string;
  measuredAt: string;
}

export interface LoudnessTables {
  loudnessResults: LoudnessRow;
}
