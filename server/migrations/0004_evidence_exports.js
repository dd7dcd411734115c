import {sql} from 'kysely';

export async function up(db) {
  await sql`
    -- A user has at most one export. Its files have rows in file_deletions from the moment that they are stored.
    create table evidence_exports (
      user_id uuid primary key references users on delete cascade,
      id uuid not null,
      status text not null check (status in ('queued', 'running', 'ready', 'failed')),
      manifest jsonb not null,
      summary_key text not null,
      file_count integer not null,
      processed_file_count integer not null,
      result jsonb not null,
      attempt_count integer not null,
      lease_id uuid,
      lease_expires_at timestamptz(3) not null,
      expires_at timestamptz(3) not null
    );
    create index evidence_exports_unfinished_index on evidence_exports (expires_at)
      where status in ('queued', 'running');
  `.execute(db);
}
