export function blockRoutes(..._args: unknown[]): void {}
