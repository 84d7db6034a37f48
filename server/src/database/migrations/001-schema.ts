import { type Migration, sql } from "kysely";

// Instants are milliseconds since 1970, from the server's clock.
const schema = sql`
create table profiles (
  id uuid primary key,
  secret_hash bytea not null,
  display_name text not null,
  created_at bigint not null
);
create table deleted_profiles (id_hash bytea primary key);

create table devices (
  profile_id uuid not null references profiles on delete cascade,
  id uuid not null,
  serial bigint generated always as identity,
  token_hash bytea not null unique,
  zone text not null,
  push_token uuid,
  seen_at bigint not null,
  -- When a sync must next renew seen_at, or the seenAt of one of its reports.
  renew_at bigint not null,
  primary key (profile_id, id)
) with (fillfactor = 80);

create table purchases (
  store text not null check (store in ('apple', 'google')),
  transaction_id text not null,
  profile_id uuid not null references profiles on delete cascade,
  recorded_at bigint not null,
  primary key (store, transaction_id)
);
create index on purchases (profile_id);

create table groups (
  id uuid primary key,
  name text not null,
  owner_id uuid not null references profiles,
  edit_policy text not null check (edit_policy in ('everyone', 'admins')),
  invite_code text not null unique,
  created_at bigint not null,
  revision integer not null default 0,
  -- A cursor below this gets a snapshot.
  oldest_cursor integer not null default 1
) with (fillfactor = 70);
create index on groups (owner_id);
-- A group that reused an id would reuse revisions that phones still hold.
create table deleted_groups (id uuid primary key);

create table memberships (
  profile_id uuid not null references profiles,
  group_id uuid not null references groups on delete cascade,
  role text not null check (role in ('owner', 'admin', 'member')),
  primary key (profile_id, group_id)
);
create index on memberships (group_id, profile_id);

-- Where else deleting a profile must look for its traces.
create table past_memberships (
  profile_id uuid not null references profiles on delete cascade,
  group_id uuid not null references groups on delete cascade,
  primary key (profile_id, group_id)
);
create index on past_memberships (group_id);

-- Every row that sync carries, as it goes on the wire: a sync is one range scan and no encoding.
create table records (
  group_id uuid not null references groups on delete cascade,
  collection text collate "C" not null,
  id text collate "C" not null,
  revision integer not null,
  -- Null in a tombstone.
  data json,
  -- When it becomes history, or 2^53 - 1 if it lasts.
  ends_at bigint not null,
  primary key (group_id, collection, id)
);
create index records_changes on records (group_id, revision)
  where collection <> 'activity';
-- A group's events are scattered over the table, so a page of them is read from this index alone.
-- An event is at most about 1 kB, and an index entry may have 2.7 kB.
create index records_activity on records (group_id, revision) include (collection, id, data)
  where collection = 'activity';
create index records_snapshot on records (group_id, ends_at)
  where collection <> 'activity' and data is not null;
create index records_history on records (ends_at)
  where ends_at < 9007199254740991;
create unique index records_unique_id on records (id, collection)
  where collection in ('alarms', 'presets', 'countdowns', 'sounds') and data is not null;

create table sound_files (
  id uuid primary key,
  group_id uuid not null references groups on delete cascade,
  bytes bytea not null
);
create index on sound_files (group_id);
alter table sound_files alter bytes set storage external;

create table idempotency_keys (
  profile_id uuid not null references profiles on delete cascade,
  key_hash bytea not null,
  route text not null,
  group_id uuid references groups on delete cascade,
  reply json,
  created_at bigint not null,
  primary key (profile_id, key_hash)
);
create index on idempotency_keys (group_id) where group_id is not null;
create index on idempotency_keys (created_at);

create table code_guesses (
  guesser_hash bytea primary key,
  count integer not null,
  resets_at bigint not null
);
`;

export const createSchema: Migration = {
  async up(db) {
    await schema.execute(db);
  },
};
