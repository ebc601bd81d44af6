const MAX_ADDRESS_LENGTH = 1000;
const TRACKING_PARAMETER = /^(utm_\w+|si|from|ref|fbclid|gclid|uo|nd|dlsi)=/;

/** The http or https address that `link` stands for, if it is one. */
export function webAddress(
  link: string | null | undefined,
  base?: URL,
): URL | undefined {
  const url = link ? URL.parse(link, base?.href) : null;
  const isWeb = url?.protocol === "http:" || url?.protocol === "https:";
  return isWeb && url.href.length <= MAX_ADDRESS_LENGTH ? url : undefined;
}

/** One spelling for a page, however it was linked or shared. */
export function pageId(url: URL): string {
  const query = url.search
    .slice(1)
    .split("&")
    .filter((pair) => !TRACKING_PARAMETER.test(pair))
    .join("&");
  const path = url.pathname.replace(/\/$/, "");
  return `${url.origin}${path}${query && `?${query}`}`;
}

export function isFrontPage(url: URL): boolean {
  return pageId(url) === url.origin;
}

export function isSameSite(one: URL, other: URL): boolean {
  const site = ({ host }: URL): string => host.replace(/^www\./, "");
  return site(one) === site(other);
}

/** Also true where a language comes first, as in /en/artist/7 and /artist/7. */
export function isSamePage(one: URL, other: URL): boolean {
  const tail = ({ pathname }: URL): string =>
    pathname.split("/").filter(Boolean).slice(-2).join("/");
  return isSameSite(one, other) && tail(one) === tail(other);
}
