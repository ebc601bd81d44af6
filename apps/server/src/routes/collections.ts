export function collectionRoutes(..._args: unknown[]): void {}
