// 10.0.2.2 is the Android emulator's name for the computer that it runs on.
const OWN_COMPUTER =
  /^https?:\/\/(([^/]+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|10\.0\.2\.2|\[::1?\])(:\d+)?\//i;
const OWN_NETWORK =
  /^https?:\/\/([^/]+\.local|10(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?\//i;

/** Who cannot open a link at this address, if anyone. */
export function reachWarning(url: string): string | null {
  if (OWN_COMPUTER.test(url)) {
    return "This link opens only on the computer that runs your server. To send it to others, give the server a public address (PUBLIC_URL).";
  }
  if (OWN_NETWORK.test(url)) {
    return "This link opens only on your server's own network. To send it further, give the server a public address (PUBLIC_URL).";
  }
  return null;
}
