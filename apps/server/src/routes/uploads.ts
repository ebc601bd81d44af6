export function uploadRoutes(..._args: unknown[]): void {}
