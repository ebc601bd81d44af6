export function catalogRoutes(..._args: unknown[]): void {}
