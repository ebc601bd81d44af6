export function UploadStrip(): null {
  return null;
}
