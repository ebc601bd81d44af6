/** Runs work that no other tab may run meanwhile. A phone has no other tabs. */
export function exclusively(
  _name: string,
  work: () => Promise<void>,
): Promise<void> {
  return work();
}

/** Reports each storage key that another tab writes, until stopped. */
export function watchOtherTabs(_listener: (key: string) => void): () => void {
  return () => {};
}
