import {sql} from 'kysely';

export async function up(db) {
  await sql`create extension if not exists unaccent`.execute(db);

  await sql`
    create table providers (
      id uuid primary key default gen_random_uuid(),
      name text not null check (char_length(name) between 1 and 120),
      accreditation_ref text not null,
      partnered boolean not null default false
    )
  `.execute(db);

  // The provider portal writes this table directly, so the constraints are its validation.
  await sql`
    create table courses (
      id uuid primary key default gen_random_uuid(),
      provider_id uuid not null references providers,
      title text not null check (char_length(title) between 1 and 120),
      description text not null default '',
      starts_at timestamptz(3) not null check (isfinite(starts_at)),
      ends_at timestamptz(3) not null check (isfinite(ends_at)),
      time_zone text not null,
      mode text not null check (mode in ('in_person', 'online')),
      venue_text text,
      hours numeric(6, 2) not null check (hours > 0 and hours % 0.25 = 0),
      category text not null check (category in ('clinical', 'non_clinical')),
      capacity integer not null check (capacity >= 0),
      price_text text not null default '',
      published boolean not null default false,
      constraint courses_end_after_start check (ends_at > starts_at),
      constraint courses_time_zone_is_iana check (
        time_zone ~ '^(UTC|[A-Z][a-z]+(/[A-Z][A-Za-z_-]+)+)$' and (starts_at at time zone time_zone) is not null
      )
    )
  `.execute(db);
  await sql`create index courses_listing_index on courses (starts_at, id) where published`.execute(db);

  // A course's booked count is the count of its rows that are not cancelled. No counter is stored, so cancelling a
  // booking or deleting an account frees exactly one seat.
  await sql`
    create table bookings (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      course_id uuid not null references courses,
      status text not null check (status in ('booked', 'cancelled', 'attended')),
      reported_absent boolean not null default false,
      created_at timestamptz(3) not null default now(),
      unique (user_id, course_id)
    )
  `.execute(db);
  await sql`create index bookings_seat_index on bookings (course_id) where status <> 'cancelled'`.execute(db);

  // The signed hours of each scanned activity. The user can edit the activity's own hours afterwards.
  await sql`
    create table scans (
      user_id uuid not null,
      activity_id uuid not null,
      course_id uuid not null,
      code text not null,
      signed_hours numeric(6, 2) not null,
      primary key (user_id, course_id, code),
      unique (user_id, activity_id),
      foreign key (user_id, activity_id) references activities (user_id, id) on delete cascade
    )
  `.execute(db);
}
