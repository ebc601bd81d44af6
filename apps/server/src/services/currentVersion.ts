export async function chooseCurrentVersion(
  ..._args: unknown[]
): Promise<void> {}
