/** A browser reports every pause, so it has no need to wait on silence. */
export function silenceFile(_durationSec: number): string | null {
  return null;
}
