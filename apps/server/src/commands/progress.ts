const STEPS = 20;

/** Prints a line at every twentieth of the way, which suits a log file too. */
export function showProgress(verb: string, done: number, total: number): void {
  const step = (count: number): number => Math.floor((count * STEPS) / total);
  if (step(done) > step(done - 1)) console.log(`${verb} ${done} of ${total}`);
}
