import {sql} from 'kysely';

export async function up(db) {
  await sql`
    -- When the user last changed the profile, the CV or the reminder settings. Null is older than any time.
    alter table users add column edited_at timestamptz(3);
    alter table cv_profiles add column edited_at timestamptz(3);
    alter table reminder_settings add column edited_at timestamptz(3);
  `.execute(db);
}
