export async function exclusively(
  name: string,
  work: () => Promise<void>,
): Promise<void> {
  // A plain-http address has no locks; idempotency keys then undo a double send.
  await ("locks" in navigator ? navigator.locks.request(name, work) : work());
}

export function watchOtherTabs(listener: (key: string) => void): () => void {
  const report = ({ key }: StorageEvent): void => {
    if (key) listener(key);
  };
  window.addEventListener("storage", report);
  return () => window.removeEventListener("storage", report);
}
