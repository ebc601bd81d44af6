export function artRoutes(..._args: unknown[]): void {}
