import { measure } from "@mixver/audio/measure";

/** The app's own path: ranges of the metering PCM, through the one meter. */
export function measureOverHttp(account, versionId) {
  return measure({
    async readRange(start, end) {
      const range = `bytes=${start}-${end - 1}`;
      const bytes = await account.call(
        "GET",
        `/versions/${versionId}/metering`,
        undefined,
        { range },
      );
      return new Uint8Array(bytes).buffer;
    },
    checkpoint() {},
  });
}
