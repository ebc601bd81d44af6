export function UploadHost(): null {
  return null;
}
