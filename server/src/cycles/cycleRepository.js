export function createCycleRepository(db) {
  return {
    /** Newest first. */
    listCycles(userId) {
      return db.selectFrom('cpdCycles').selectAll().where('userId', '=', userId).orderBy('startDate', 'desc').execute();
    },

    insertCycle(cycle) {
      return db.insertInto('cpdCycles').values(cycle).returningAll().executeTakeFirstOrThrow();
    },
  };
}
