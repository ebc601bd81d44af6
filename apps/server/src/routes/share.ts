export function shareRoutes(..._args: unknown[]): void {}
