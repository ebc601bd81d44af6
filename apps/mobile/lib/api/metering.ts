import { fetch } from "expo/fetch";

import { useSession } from "@/stores/session";
import { ApiError, errorFromAnswer, toApiError } from "./apiError";
import { checkConnection } from "./connection";

// The first range waits while the server decodes the original.
const TIMEOUT_MS = 120_000;

/**
 * Bytes `start` up to `end` of a version's metering PCM. It goes around axios,
 * which on a phone would decode every range from base64 in JavaScript.
 */
export async function readMeteringRange(
  versionId: string,
  start: number,
  end: number,
  signal: AbortSignal,
): Promise<ArrayBuffer> {
  const { serverUrl, account } = useSession.getState();
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal.addEventListener("abort", abort);
  try {
    const response = await fetch(
      `${serverUrl}/versions/${versionId}/metering`,
      {
        headers: {
          Authorization: `Bearer ${account?.token}`,
          Range: `bytes=${start}-${end - 1}`,
        },
        signal: request.signal,
      },
    );
    if (response.ok) return await response.arrayBuffer();
    const isJson = response.headers.get("content-type")?.includes("json");
    throw errorFromAnswer(response.status, isJson && (await response.json()));
  } catch (error) {
    if (signal.aborted || error instanceof ApiError) throw error;
    void checkConnection();
    throw toApiError(error);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abort);
  }
}
