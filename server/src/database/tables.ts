import type {
  Collection,
  EditPolicy,
  Receipt,
  Role,
} from "@social-clock/contract";
import type { ColumnType, Generated, Kysely } from "kysely";

/** Read parsed, written as text. */
type Json = ColumnType<unknown, string | null, string | null>;

export interface Tables {
  profiles: {
    id: string;
    secret_hash: Buffer;
    display_name: string;
    created_at: number;
  };
  deleted_profiles: { id_hash: Buffer };
  devices: {
    profile_id: string;
    id: string;
    serial: Generated<number>;
    token_hash: Buffer;
    zone: string;
    push_token: string | null;
    seen_at: number;
    renew_at: number;
  };
  purchases: {
    store: Receipt["store"];
    transaction_id: string;
    profile_id: string;
    recorded_at: number;
  };
  groups: {
    id: string;
    name: string;
    owner_id: string;
    edit_policy: EditPolicy;
    invite_code: string;
    created_at: number;
    revision: Generated<number>;
    oldest_cursor: Generated<number>;
  };
  deleted_groups: { id: string };
  memberships: { group_id: string; profile_id: string; role: Role };
  past_memberships: { group_id: string; profile_id: string };
  records: {
    group_id: string;
    collection: Collection;
    id: string;
    revision: number;
    data: Json;
    ends_at: number;
  };
  sound_files: { id: string; group_id: string; bytes: Buffer };
  idempotency_keys: {
    profile_id: string;
    key_hash: Buffer;
    route: string;
    group_id: string | null;
    reply: Json;
    created_at: number;
  };
  code_guesses: { guesser_hash: Buffer; count: number; resets_at: number };
}

/** The pool, or a transaction. */
export type Database = Kysely<Tables>;
