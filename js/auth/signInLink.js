/** Matches `cuspid://sign-in?…` and `https://<host>/sign-in?…`. The development server's links use `http`. */
const SIGN_IN_LINK_PATTERN = /^(?:cuspid:\/\/|https?:\/\/[^/?#]+\/)sign-in\/?\?(?:[^#]*&)?token=([\w-]{1,256})/i;

/** Returns the token of an emailed link, or null for any other `url`. */
export function parseLinkToken(url) {
  return url?.match(SIGN_IN_LINK_PATTERN)?.[1] ?? null;
}
