export const REGISTRATION_NO_PATTERN = /^[A-Z]{3}\d{10}$/;

/** Upper-cases `text` and removes spaces, hyphens and dashes, including the invisible ones that a paste can carry. */
export function normalizeRegistrationNo(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212]/g, '')
    .toUpperCase();
}
