export function linkRoutes(..._args: unknown[]): void {}
