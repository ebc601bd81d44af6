/** A time inside a song; anything that is not a number is its start. */
export function clampTime(timeSec: number, durationSec: number): number {
  return Math.max(0, Math.min(timeSec, durationSec)) || 0;
}

/** "1:23", or "1:02:03" from an hour on. A started second does not count. */
export function formatTime(timeSec: number): string {
  const whole = Number.isFinite(timeSec) ? Math.max(0, Math.floor(timeSec)) : 0;
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const seconds = twoDigits(whole % 60);
  return hours > 0
    ? `${hours}:${twoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}
