import { HOUR_MS, MINUTE_MS } from "../../durations";

export const DECODER_LIMITS = {
  minSampleRate: 8000,
  maxSampleRate: 384_000,
  maxChannels: 8,
  /** Of all channels together. It keeps a playback copy under WAV's 4 GB. */
  maxSamples: 1_000_000_000,
  jobMs: 10 * MINUTE_MS,
  backgroundJobMs: HOUR_MS,
} as const;
