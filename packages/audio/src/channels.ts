export interface StreamLayout {
  sampleRate: number;
  channels: number;
  /** WAV's speaker bits; left out or 0 for the usual order. */
  channelMask?: number;
}

const LFE = 0x8;
const BACK = 0x130;
const SIDE = 0x600;
const SURROUND_WEIGHT = 1.41;

// L R C, quad, 5.0, 5.1, 6.1 and 7.1.
const USUAL_MASKS: Record<number, number> = {
  3: 0x7,
  4: 0x33,
  5: 0x37,
  6: 0x3f,
  7: 0x70f,
  8: 0x63f,
};

/** How much each channel counts towards loudness, by BS.1770. */
export function channelWeights({
  channels,
  channelMask,
}: StreamLayout): number[] {
  const mask = channels > 2 ? channelMask || USUAL_MASKS[channels] || 0 : 0;
  const speakers = Array.from({ length: 18 }, (_, bit) => 1 << bit).filter(
    (speaker) => speaker & mask,
  );
  // With side speakers, the back ones stand too far behind to be lifted.
  const surrounds = mask & SIDE ? SIDE : BACK;
  return Array.from({ length: channels }, (_, channel) => {
    const speaker = speakers[channel] ?? 0;
    if (speaker === LFE) return 0;
    return speaker & surrounds ? SURROUND_WEIGHT : 1;
  });
}
