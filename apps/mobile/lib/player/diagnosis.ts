import { ApiError } from "@/lib/api/apiError";
import { api } from "@/lib/api/client";
import { usePlayerStore } from "@/stores/playerStore";
import { refreshTracks } from "./knownTracks";
import { sourceOf } from "./sources";

const PROBE_TIMEOUT_MS = 8000;

export type Diagnosis =
  | "served"
  /** Its address had expired, and it now has another. */
  | "renewed"
  | "refused"
  | "unreachable";

/** Asks the server why a track is silent, since the players do not say. */
export async function diagnose(trackId: string): Promise<Diagnosis> {
  const readSource = () => sourceOf(usePlayerStore.getState().tracks[trackId]);
  const source = readSource();
  if (source?.copy === "kept") return "served";
  if (source) {
    const answer = await api
      .head(source.uri, { timeout: PROBE_TIMEOUT_MS })
      .then(() => "served" as const, diagnosisOf);
    if (answer !== "refused") return answer;
  }
  // This also takes it out of the queue, if it was deleted.
  return refreshTracks([trackId]).then(
    () => (readSource()?.uri === source?.uri ? "refused" : "renewed"),
    diagnosisOf,
  );
}

function diagnosisOf(error: unknown): Diagnosis {
  if (!(error instanceof ApiError)) throw error;
  // A proxy answers 502 to 504 for a server that is down.
  const isDown = error.status === null || error.status > 500;
  return isDown ? "unreachable" : "refused";
}
