export function commentRoutes(..._args: unknown[]): void {}
