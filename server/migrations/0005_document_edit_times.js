import {sql} from 'kysely';

export async function up(db) {
  await sql`
    -- When the user last changed each field of the profile, the CV and the reminder settings, by field name.
    alter table users add column edit_times jsonb not null default '{}';
    alter table cv_profiles add column edit_times jsonb not null default '{}';
    alter table reminder_settings add column edit_times jsonb not null default '{}';
  `.execute(db);
}
