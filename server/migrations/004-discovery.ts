const searchable = (table: string, text: string): string[] => [
  `alter table ${table}
    add search tsvector generated always as (to_tsvector('simple', fold(${text}))) stored,
    add city_key text generated always as (fold(city)) stored,
    add zone_key text generated always as (fold(zone)) stored`,
  `create index on ${table} using gin (search) with (fastupdate = off) where status = 'published'`,
  `create index on ${table} using gist (point(lng, lat)) where status = 'published'`,
  `create index on ${table} (zone_key) where status = 'published'`,
  `create index on ${table} (city_key) where status = 'published'`,
  `create trigger learn_words after insert or update on ${table}
    for each row when (new.status = 'published') execute function learn_words()`,
];

export const discovery = [
  // The contract's foldText, for the Latin alphabet.
  String.raw`create function fold(text) returns text language sql immutable strict parallel safe return
    trim(regexp_replace(lower(regexp_replace(normalize($1, nfkd), '[\u0300-\u036f]', '', 'g')), '[^a-z0-9]+', ' ', 'g'))`,

  // Every word ever published, against which typos are corrected.
  'create table search_words (word text collate "C" primary key)',
  `create function learn_words() returns trigger language plpgsql as $$ begin
    insert into search_words select word from unnest(tsvector_to_array(new.search)) as word
      where length(word) <= 40 order by word on conflict do nothing;
    return null;
  end $$`,

  'alter table events add venue_name text, add venue_type text',
  ...searchable(
    'events',
    `title || ' ' || coalesce(venue_name, '') || ' ' || zone || ' ' || city || ' ' || address || ' ' || description || ' ' ||
      case type when 'tasting' then 'cata tasting' when 'fair' then 'feria fair' when 'course' then 'curso course'
        when 'experience' then 'experiencia experience' else '' end`,
  ),
  ...searchable(
    'venues',
    `name || ' ' || zone || ' ' || city || ' ' || address || ' ' || description || ' ' ||
      case type when 'wine_shop' then 'vinoteca wine shop' when 'wine_bar' then 'bar de vinos wine'
        when 'winery' then 'bodega winery' else '' end`,
  ),
  `create index on events (ends_at) where status = 'published'`,
  `create index on venues (created_at, id) where status = 'published'`,

  `create table places (
    id int generated always as identity primary key,
    kind text not null check (kind in ('city', 'zone', 'street')),
    name text not null,
    city text not null,
    province text not null,
    name_key text not null,
    search_text text not null,
    search tsvector generated always as (to_tsvector('simple', search_text)) stored,
    prominence int not null,
    lat float8 not null,
    lng float8 not null,
    approximate boolean not null,
    street_key text
  )`,
  'create index on places using gin (search) with (fastupdate = off)',
  `create index on places using gist (point(lng, lat)) where kind <> 'street'`,
  `create index on places (prominence) where kind <> 'street'`,

  // No foreign key: an import writes two million of them, and replaces them together with their streets.
  `create table blocks (
    street_id int not null,
    sides jsonb not null,
    low int not null,
    high int not null,
    path jsonb not null,
    zone text not null,
    lat float8 not null,
    lng float8 not null
  )`,
  'create index on blocks (street_id, low)',
  `create index on blocks using spgist (point(lng, lat)) where zone <> ''`,

  'create table flags (name text primary key, enabled boolean not null)',

  `create table agenda_items (
    user_id uuid not null references users on delete cascade,
    event_id uuid not null references events on delete cascade,
    removed boolean not null,
    changed_at timestamptz not null,
    primary key (user_id, event_id)
  )`,
  'create index on agenda_items (event_id)',

  `create table favourites (
    user_id uuid not null references users on delete cascade,
    venue_id uuid not null references venues on delete cascade,
    notify boolean not null,
    created_at timestamptz not null,
    primary key (user_id, venue_id)
  )`,
  'create index on favourites (venue_id) where notify',

  `create table notifications (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    type text not null,
    event_id uuid not null references events on delete cascade,
    venue_id uuid,
    title text not null,
    body text not null,
    created_at timestamptz not null,
    is_read boolean not null default false,
    unique (event_id, type, user_id)
  )`,
  'create index on notifications (user_id, created_at, id)',

  // A device goes with its sign-in, however that ends.
  `create table devices (
    token text primary key,
    session_id uuid not null references sessions on delete cascade
  )`,
  'create index on devices (session_id)',

  'create table push_receipts (id text primary key, token text not null, sent_at timestamptz not null)',
  'create table local_pushes (id uuid primary key, message jsonb not null)',
];
