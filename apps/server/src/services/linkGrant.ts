export async function linkGrantStands(..._args: unknown[]): Promise<boolean> {
  return false;
}
