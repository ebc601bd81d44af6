export function releaseRoutes(..._args: unknown[]): void {}
