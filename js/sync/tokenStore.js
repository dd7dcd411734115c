import {createSerialQueue} from './serialQueue';

/** Caches the keychain's tokens. Operations run in order, and tokens are readable only once the keychain has them. */
export function createTokenStore(keychain) {
  const enqueue = createSerialQueue();
  let cachedTokens;

  async function readTokens() {
    if (cachedTokens === undefined) {
      cachedTokens = await keychain.getTokens();
    }
    return cachedTokens;
  }

  async function writeTokens(tokens) {
    await keychain.setTokens(tokens);
    cachedTokens = tokens;
  }

  return {
    getTokens: () => enqueue(readTokens),
    setTokens: tokens => enqueue(() => writeTokens(tokens)),
    /** Does nothing when a sign-in or sign-out has replaced `expectedTokens` in the meantime. */
    replaceTokens: (expectedTokens, tokens) =>
      enqueue(async () => {
        if ((await readTokens())?.refreshToken === expectedTokens.refreshToken) {
          await writeTokens(tokens);
        }
      }),
    clearTokens: () =>
      enqueue(() => {
        cachedTokens = null;
        return keychain.clearTokens();
      }),
  };
}
