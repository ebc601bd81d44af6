export function readSecret(key: string): string | null {
  return localStorage.getItem(key);
}

export function writeSecret(key: string, value: string): void {
  localStorage.setItem(key, value);
}
