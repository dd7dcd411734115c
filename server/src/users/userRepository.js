export function createUserRepository(db) {
  const selectUsers = () => db.selectFrom('users').selectAll();
  return {
    /** Returns undefined when `user.email` already has an account. */
    insertUser(user) {
      return db
        .insertInto('users')
        .values(user)
        .onConflict(conflict => conflict.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
    },

    findUserByEmail(email) {
      return selectUsers().where('email', '=', email).executeTakeFirst();
    },

    /**
     * Returns the user, or undefined when deleted, and locks the row until the transaction ends. Take this lock
     * before any other, so that transactions on one user's data cannot deadlock.
     */
    lockUser(userId) {
      return selectUsers().where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();
    },

    lockUserByEmail(email) {
      return selectUsers().where('email', '=', email).forNoKeyUpdate().executeTakeFirst();
    },

    updateUser(userId, changes) {
      return db.updateTable('users').set(changes).where('id', '=', userId).returningAll().executeTakeFirstOrThrow();
    },

    async deleteUser(userId) {
      await db.deleteFrom('users').where('id', '=', userId).execute();
    },
  };
}
