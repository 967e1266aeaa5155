export const accounts = [
  `create table users (
    id uuid primary key,
    email text not null unique,
    password_hash text not null,
    display_name text not null,
    birth_date date not null,
    city jsonb not null,
    language text not null,
    created_at timestamptz not null
  )`,

  `create table email_challenges (
    id uuid primary key,
    purpose text not null check (purpose in ('sign_up', 'reset')),
    email text not null,
    sign_up jsonb,
    code_hash text not null,
    attempts int not null,
    sent_at timestamptz not null,
    used_at timestamptz
  )`,
  'create index on email_challenges (email)',

  `create table sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    salt text not null,
    generation int not null,
    rotated_at timestamptz not null
  )`,
  'create index on sessions (user_id)',

  // Unlogged: counting an attempt should not wait for the disk, and a crash only resets the counts.
  `create unlogged table attempts (
    key text primary key,
    count int not null,
    resets_at timestamptz not null
  )`,
];
