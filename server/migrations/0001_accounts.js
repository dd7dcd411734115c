import {sql} from 'kysely';

export async function up(db) {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      email_confirmed boolean not null default false,
      pending_email text,
      password_hash text,
      full_name text,
      profession text,
      division text,
      registration_no text,
      registration_expiry date,
      first_registration_date date,
      sync_version bigint not null default 0,
      created_at timestamptz(3) not null default now()
    );

    -- A session is one sign-in on one phone, and the family of all tokens that descend from it.
    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      last_used_token_pair_id uuid,
      link_verified_at timestamptz(3)
    );
    create index on sessions (user_id);

    create table token_pairs (
      id uuid primary key default gen_random_uuid(),
      session_id uuid not null references sessions on delete cascade,
      parent_id uuid,
      access_token_hash text not null unique,
      access_expires_at timestamptz(3) not null,
      refresh_token_hash text not null unique,
      refresh_expires_at timestamptz(3) not null
    );
    create index on token_pairs (session_id);

    create table deleted_account_tokens (
      token_hash text primary key,
      expires_at timestamptz(3) not null
    );

    -- The previous address of a user, kept until the email that tells it of the change is sent.
    create table email_change_notices (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      previous_email text not null,
      created_at timestamptz(3) not null
    );

    -- token_hash is null until the email is sent, and user_id is null for a sign-in link.
    create table email_links (
      id uuid primary key default gen_random_uuid(),
      purpose text not null,
      email text not null,
      user_id uuid references users on delete cascade,
      token_hash text unique,
      expires_at timestamptz(3) not null,
      sent_at timestamptz(3),
      used_at timestamptz(3)
    );
    create index on email_links (user_id);
    create index on email_links (email);

    -- The columns and their order are those that rate-limiter-flexible requires.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    -- The job runners that are alive. id is the value that graphile-worker writes to a job's locked_by.
    create table job_runners (
      id text primary key,
      heartbeat_at timestamptz(3) not null
    );
  `.execute(db);
}
