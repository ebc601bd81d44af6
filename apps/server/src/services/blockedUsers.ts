export async function blockedUserIds(..._args: unknown[]): Promise<string[]> {
  return [];
}
