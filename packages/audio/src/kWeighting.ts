/**
 * BS.1770's K-weighting as one filter:
 * gain · (1 − z⁻¹)² · zeros / (shelfPoles · highPassPoles),
 * where each pair [a, b] stands for 1 + a·z⁻¹ + b·z⁻².
 */
export interface KWeighting {
  gain: number;
  zeros: readonly [number, number];
  shelfPoles: readonly [number, number];
  highPassPoles: readonly [number, number];
}

// The analogue filters behind the standard's table, which is for 48 kHz only.
const SHELF = { hertz: 1681.974450955533, q: 0.7071752369554196 };
const HIGH_PASS = { hertz: 38.13547087602444, q: 0.5003270373238773 };
const SHELF_HIGH_GAIN = 10 ** (3.999843853973347 / 20);
const SHELF_BAND_GAIN = SHELF_HIGH_GAIN ** 0.4996667741545416;

export function kWeighting(sampleRate: number): KWeighting {
  const shelf = bilinear(SHELF, sampleRate);
  const { k } = shelf;
  const band = (SHELF_BAND_GAIN * k) / SHELF.q;
  const lead = SHELF_HIGH_GAIN + band + k * k;
  return {
    gain: lead / shelf.lead,
    zeros: [
      (2 * (k * k - SHELF_HIGH_GAIN)) / lead,
      (SHELF_HIGH_GAIN - band + k * k) / lead,
    ],
    shelfPoles: shelf.poles,
    highPassPoles: bilinear(HIGH_PASS, sampleRate).poles,
  };
}

function bilinear(
  { hertz, q }: { hertz: number; q: number },
  sampleRate: number,
): { k: number; lead: number; poles: [number, number] } {
  const k = Math.tan((Math.PI * hertz) / sampleRate);
  const lead = 1 + k / q + k * k;
  return {
    k,
    lead,
    poles: [(2 * (k * k - 1)) / lead, (1 - k / q + k * k) / lead],
  };
}
