import type { ArtAllowance } from "@mixver/contract/art";

export interface CoverBrief {
  prompt: string;
  title: string;
  artistName: string;
  /** Another seed gives other covers for the same prompt. */
  seed: string;
}

export interface CoverArtist {
  readonly kind: ArtAllowance["generator"];
  /** Four masters, as SVG or JPEG, for `renderCover` to bring to any size. */
  draw(brief: CoverBrief): Promise<Buffer[]>;
}

/** The message says what went wrong, without naming the operator's server. */
export class CoverArtError extends Error {
  override readonly name = "CoverArtError";
}
