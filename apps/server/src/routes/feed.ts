export function feedRoutes(..._args: unknown[]): void {}
