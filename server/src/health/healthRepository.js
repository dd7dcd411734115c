import {sql} from 'kysely';

export function createHealthRepository(db) {
  return {
    async checkConnection() {
      await sql`select 1`.execute(db);
    },
  };
}
