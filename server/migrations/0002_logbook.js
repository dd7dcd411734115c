import {sql} from 'kysely';

export async function up(db) {
  await sql`
    create table categories (
      code text primary key,
      label text not null,
      colour text not null check (colour ~ '^#[0-9A-F]{6}$')
    );
    insert into categories values
      ('clinical', 'Clinical or scientific', '#129C9C'),
      ('non_clinical', 'Non-clinical', '#DE720A');

    -- A cycle's required hours and status follow from the user's profile and the date, so they are not stored.
    create table cpd_cycles (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      start_date date not null,
      end_date date not null,
      unique (user_id, start_date)
    );

    -- Clients generate activity and evidence ids. Keys include user_id, so one user's id never collides with another's.
    create table activities (
      id uuid not null,
      user_id uuid not null references users on delete cascade,
      cycle_id uuid not null references cpd_cycles,
      title text not null,
      provider_name text not null,
      provider_id uuid,
      course_id uuid,
      type text not null check (type in ('course', 'webinar', 'conference', 'reading', 'other')),
      category text not null references categories,
      start_date date not null,
      end_date date not null check (end_date >= start_date),
      hours numeric(8, 2) not null check (hours > 0),
      learning_outcome text,
      notes text,
      source text not null check (source in ('qr', 'manual')),
      verified boolean not null check (source = 'qr' or not verified),
      scan_code_id text,
      scan_lat double precision,
      scan_lng double precision,
      sync_version bigint not null,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      primary key (user_id, id)
    );
    create index activities_list_index on activities (user_id, end_date, id);
    create index activities_sync_index on activities (user_id, sync_version);
    create index activities_cycle_index on activities (cycle_id);
    create unique index activities_scan_code_index on activities (user_id, course_id, scan_code_id)
      where scan_code_id is not null;

    create table activity_mutations (
      user_id uuid not null,
      activity_id uuid not null,
      mutation_id text not null,
      primary key (user_id, activity_id, mutation_id),
      foreign key (user_id, activity_id) references activities on delete cascade
    );

    create table activity_tombstones (
      id uuid not null,
      user_id uuid not null references users on delete cascade,
      sync_version bigint not null,
      primary key (user_id, id)
    );
    create index activity_tombstones_sync_index on activity_tombstones (user_id, sync_version);

    create table evidence (
      id uuid not null,
      user_id uuid not null,
      activity_id uuid not null,
      file_key text not null,
      preview_key text,
      file_name text not null,
      mime_type text not null,
      size_bytes integer not null check (size_bytes > 0),
      created_at timestamptz(3) not null,
      primary key (user_id, id),
      foreign key (user_id, activity_id) references activities on delete cascade
    );
    create index evidence_activity_index on evidence (user_id, activity_id, created_at, id);

    -- Stored files that no row refers to. The deleteUnreferencedFiles job deletes each one after delete_after.
    create table file_deletions (
      file_key text primary key,
      delete_after timestamptz(3) not null
    );

    -- A trigger also sees the rows that a deleted activity or account removes by cascade.
    create function schedule_evidence_file_deletion() returns trigger language plpgsql as $$
    begin
      insert into file_deletions
        select file_key, '-infinity' from unnest(array[old.file_key, old.preview_key]) as file_key
        where file_key is not null;
      return null;
    end
    $$;
    create trigger evidence_deleted after delete on evidence
      for each row execute function schedule_evidence_file_deletion();

    create table cv_profiles (
      user_id uuid primary key references users on delete cascade,
      summary text not null,
      qualifications text[] not null,
      included_activity_ids uuid[] not null,
      sync_version bigint not null
    );

    -- sent_keys outlives a reminder's row, so that a phone with an older list cannot mark that reminder unsent.
    create table reminder_settings (
      user_id uuid primary key references users on delete cascade,
      settings jsonb not null,
      sent_keys text[] not null,
      sync_version bigint not null
    );

    create table reminders (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      key text not null,
      kind text not null check (kind in ('cycle_end', 'shortfall', 'course_start', 'registration_renewal')),
      fire_at timestamptz(3) not null,
      sent boolean not null,
      unique (user_id, key)
    );
  `.execute(db);
}
