import which from "which";

/** Playwright launch options for the Chromium that is installed here. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: process.env.CHROMIUM ?? which.sync("chromium"),
    args: [
      "--autoplay-policy=no-user-gesture-required",
      "--disable-gpu",
      "--disable-quic",
    ],
  };
}
