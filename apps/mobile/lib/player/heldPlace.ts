import { estimatePosition, sighting, type Sighting } from "./playhead";
import type { Reading } from "./reading";

const JUMP_SEC = 1.5;
const DRIFT_AT_MOST_SEC = 2;

/** The place in a track, which stands still while silence plays in its stead. */
export class HeldPlace {
  private last: Sighting;

  constructor(public sec: number) {
    this.last = sighting(sec, false);
  }

  /** A jump in the silence is a seek from outside, and moves the place. */
  follow({ positionSec, playing }: Reading): void {
    const isBehind = positionSec < this.last.positionSec - JUMP_SEC;
    const isAhead = positionSec > estimatePosition(this.last) + JUMP_SEC;
    if (isBehind || isAhead) this.sec = positionSec;
    this.last = sighting(positionSec, playing === true);
  }

  /** The system's controls show the silence's position, so it is wound back. */
  get needsWindingBack(): boolean {
    const limitSec = this.last.running ? DRIFT_AT_MOST_SEC : 0.1;
    return this.last.positionSec - this.sec > limitSec;
  }
}
