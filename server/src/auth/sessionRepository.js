export function createSessionRepository(db) {
  return {
    insertSession(session) {
      return db.insertInto('sessions').values(session).returningAll().executeTakeFirstOrThrow();
    },

    findSession(sessionId) {
      return db.selectFrom('sessions').selectAll().where('id', '=', sessionId).executeTakeFirst();
    },

    async updateSession(sessionId, changes) {
      await db.updateTable('sessions').set(changes).where('id', '=', sessionId).execute();
    },

    async deleteSession(sessionId) {
      await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
    },

    async deleteUserSessions(userId, keptSessionId = null) {
      await db
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', 'is distinct from', keptSessionId)
        .execute();
    },

    async insertTokenPair(tokenPair) {
      await db.insertInto('tokenPairs').values(tokenPair).execute();
    },

    /** Returns the columns of the token's user, and `sessionId`. */
    findUserByAccessToken(accessTokenHash, now) {
      return db
        .selectFrom('tokenPairs')
        .innerJoin('sessions', 'sessions.id', 'tokenPairs.sessionId')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .select('tokenPairs.sessionId')
        .where('accessTokenHash', '=', accessTokenHash)
        .where('accessExpiresAt', '>', now)
        .executeTakeFirst();
    },

    findTokenPair(refreshTokenHash, now) {
      return db
        .selectFrom('tokenPairs')
        .innerJoin('sessions', 'sessions.id', 'tokenPairs.sessionId')
        .select(['tokenPairs.id', 'parentId', 'sessionId', 'userId'])
        .where('refreshTokenHash', '=', refreshTokenHash)
        .where('refreshExpiresAt', '>', now)
        .executeTakeFirst();
    },

    /** Copies the hashes of the user's tokens to a table that has no reference to the user. */
    async insertDeletedAccountTokens(userId, expiresAt) {
      const selectHashes = column =>
        db
          .selectFrom('tokenPairs')
          .innerJoin('sessions', 'sessions.id', 'tokenPairs.sessionId')
          .select(builder => [
            `${column} as tokenHash`,
            builder.cast(builder.val(expiresAt), 'timestamptz').as('expiresAt'),
          ])
          .where('userId', '=', userId);
      await db
        .insertInto('deletedAccountTokens')
        .columns(['tokenHash', 'expiresAt'])
        .expression(selectHashes('accessTokenHash').unionAll(selectHashes('refreshTokenHash')))
        .execute();
    },

    async isDeletedAccountToken(tokenHash, now) {
      const row = await db
        .selectFrom('deletedAccountTokens')
        .select('tokenHash')
        .where('tokenHash', '=', tokenHash)
        .where('expiresAt', '>', now)
        .executeTakeFirst();
      return row !== undefined;
    },

    async deleteExpiredTokens(now) {
      await db.deleteFrom('deletedAccountTokens').where('expiresAt', '<=', now).execute();
      await db.deleteFrom('tokenPairs').where('refreshExpiresAt', '<=', now).execute();
      await db
        .deleteFrom('sessions')
        .where(({not, exists, selectFrom}) =>
          not(exists(selectFrom('tokenPairs').select('id').whereRef('sessionId', '=', 'sessions.id'))),
        )
        .execute();
    },
  };
}
