export function versionRoutes(..._args: unknown[]): void {}
