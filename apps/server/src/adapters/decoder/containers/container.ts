import type { StreamLayout } from "@mixver/audio/channels";
import type { PcmEncoding } from "@mixver/audio/pcm";
import type { AudioFormat } from "@mixver/contract/versions";

/** What a file's own structure says, before any of it is decoded. */
export interface Container {
  format: AudioFormat;
  bitDepth: number | null;
  playsEverywhere: boolean;
  /** Where the samples lie, when they can be read without a codec. */
  plainPcm?: {
    layout: Required<StreamLayout>;
    encoding: PcmEncoding;
    start: number;
    end: number;
  };
  /** Decoding fewer frames than this means that some are missing. */
  declaredFrames?: number;
  /** Only a decoding error can show damage, so the first one is fatal. */
  isStrict?: boolean;
}
