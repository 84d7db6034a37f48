import DataLoader from "dataloader";
import { sql } from "kysely";
import pg from "pg";

import type { Database } from "../database/tables.ts";
import type { GroupEdit } from "./groupEdit.ts";
import { editColumns, executeSave, serializeEdit } from "./saveEdits.ts";

/** The longest that a batch waits for the previous one, whose connection may be dead. */
const maxDelayMs = 20;

/** An edit that was made without locks. */
interface PendingSave {
  edit: GroupEdit;
  tokenHash: Buffer | undefined;
  keyHash: Buffer | null;
  route: string;
  reply: object;
}

/** Resolves to true once the edit is committed, and to false if nothing of it was stored. */
export type BatchSaver = (save: PendingSave) => Promise<boolean>;

/** One statement cannot see its own changes, so it takes only the first save of each group and profile. */
function selectIndependent(saves: readonly PendingSave[]): PendingSave[] {
  return saves.filter(({ edit }, index) =>
    saves
      .slice(0, index)
      .every(
        ({ edit: earlier }) =>
          earlier.group.id !== edit.group.id &&
          earlier.member.id !== edit.member.id,
      ),
  );
}

/**
 * Saves each edit whose token is still valid, whose key is unused and whose group is still at its
 * `baseRevision`. Every change of a group's settings, members or records raises its revision.
 * Locked rows are skipped, so that the batch neither deadlocks nor waits for one busy group.
 */
function saveUnchanged(db: Database, saves: PendingSave[]): Promise<string[]> {
  const rows = saves.map(({ edit, tokenHash, keyHash, route, reply }) => ({
    base_revision: edit.baseRevision,
    profile_id: edit.member.id,
    token_hex: tokenHash?.toString("hex"),
    key_hex: keyHash?.toString("hex"),
    route,
    reply,
    created_at: edit.write.now,
    ...serializeEdit(edit),
  }));
  return executeSave(
    db,
    sql`select * from json_to_recordset(${JSON.stringify(rows)}::json) as save (${editColumns},
        base_revision int, profile_id uuid, token_hex text, key_hex text, route text, reply json,
        created_at bigint)
      where exists (
        select from devices d join profiles p on p.id = d.profile_id
        where d.token_hash = decode(token_hex, 'hex')
        for no key update of p skip locked for key share of d skip locked
      ) and exists (
        select from groups where id = save.id and revision = base_revision
        for no key update skip locked
      ) and not exists (
        select from idempotency_keys
        where profile_id = save.profile_id and key_hash = decode(key_hex, 'hex') offset 0
      )`,
    sql`insert into idempotency_keys (profile_id, key_hash, route, group_id, reply, created_at)
      select profile_id, decode(key_hex, 'hex'), route, id, reply, created_at
      from edit where key_hex is not null`,
  );
}

async function saveBatch(
  db: Database,
  saves: readonly PendingSave[],
): Promise<boolean[]> {
  const independent = selectIndependent(saves);
  const savedGroupIds = await saveUnchanged(db, independent).catch(
    (error: unknown): string[] => {
      // One edit broke a constraint, which rolled back all. Each is repeated in a transaction of its own.
      if (error instanceof pg.DatabaseError) return [];
      throw error;
    },
  );
  return saves.map(
    (save) =>
      independent.includes(save) && savedGroupIds.includes(save.edit.group.id),
  );
}

/**
 * Commits the edits that arrive during one commit together in the next. PostgreSQL commits
 * transactions that notify one at a time, so each edit would otherwise wait for a disk flush of its own.
 */
export function createBatchSaver(db: Database): BatchSaver {
  let previousBatch: Promise<unknown> = Promise.resolve();

  function waitForPreviousBatch(): Promise<unknown> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, maxDelayMs);
      previousBatch.then(resolve, resolve).finally(() => clearTimeout(timer));
    });
  }

  const loader = new DataLoader(
    (saves: readonly PendingSave[]) => {
      const batch = saveBatch(db, saves);
      previousBatch = batch;
      return batch;
    },
    {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: (dispatch) => waitForPreviousBatch().then(dispatch),
    },
  );
  return (save) => loader.load(save);
}
