export function createFakeKeychain(initialTokens = null) {
  let storedTokens = initialTokens;
  return {
    getTokens: async () => storedTokens,
    async setTokens({accessToken, refreshToken}) {
      storedTokens = {accessToken, refreshToken};
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}
