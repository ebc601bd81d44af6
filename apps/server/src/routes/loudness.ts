export function loudnessRoutes(..._args: unknown[]): void {}
