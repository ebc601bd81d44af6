export async function backup(..._args: unknown[]): Promise<number> {
  return 1;
}
