import { typedField, type Reading } from "./typedField";

export const PROFILE_LINK_LENGTH = 500;

const WEB_ADDRESS =
  /^(https?:\/\/)?([^\s/?#@:[\]\\]+|\[[\da-f:.]+\])(:\d{1,5})?([/?#]\S*)?$/i;

/** Takes a bare address too, and the link out of a share sheet's sentence. */
function readProfileLink(text: string): Reading {
  const link = /https?:\/\/[^\s<>"]+/i.exec(text)?.[0] ?? text;
  const [, scheme, host, port = "", path = ""] = WEB_ADDRESS.exec(link) ?? [];
  if (!host || !(scheme || host.includes("."))) {
    return {
      problem:
        "Paste the web address of your artist page, starting with https://",
    };
  }
  const origin = `${scheme ?? "https://"}${host}${port}`;
  return { value: origin.toLowerCase() + path };
}

export const profileLinkField = typedField(
  "Profile link",
  readProfileLink,
  PROFILE_LINK_LENGTH,
);
