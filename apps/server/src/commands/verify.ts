export async function verify(..._args: unknown[]): Promise<number> {
  return 1;
}
