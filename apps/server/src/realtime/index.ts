export function attachRealtime(..._args: unknown[]): void {}
