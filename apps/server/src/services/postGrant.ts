export async function postGrantStands(..._args: unknown[]): Promise<boolean> {
  return false;
}
