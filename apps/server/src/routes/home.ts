export function homeRoutes(..._args: unknown[]): void {}
