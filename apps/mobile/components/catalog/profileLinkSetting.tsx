export function ProfileLinkSetting(): null {
  return null;
}
