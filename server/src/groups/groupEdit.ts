import { randomUUID } from "node:crypto";

import {
  type ActivityEvent,
  type AlarmResponse,
  type Collection,
  type Group,
  mayEdit,
  type Member,
  Refusal,
  type Row,
} from "@social-clock/contract";
import type { RawBuilder } from "kysely";

import type { Database } from "../database/tables.ts";
import type { Caller } from "../http/caller.ts";
import { endOf, findRecord, listRecords } from "../sync/records.ts";
import { admit, type Capped } from "./admit.ts";

/** One atomic write on behalf of a caller. */
export interface Write {
  db: Database;
  now: number;
  caller: Caller;
  /** The groups that it has opened. */
  edits: GroupEdit[];
}

interface Change {
  collection: Collection;
  id: string;
  revision: number;
  data: object | null;
  ends_at: number;
}

/** For each collection, a record's id or the common start of several ids. */
export type IdPrefixes = Partial<Record<Collection, string>>;

/** Every record that matches `prefixes`, keyed by "collection/id". A tombstone is null. */
export interface Prefetched {
  prefixes: IdPrefixes;
  rows: Record<string, unknown>;
}

/**
 * A group that is being changed. Changes gather here and are saved in one statement when the write
 * ends, so `find` and `list` do not see them.
 */
export class GroupEdit {
  readonly write: Write;
  readonly member: Pick<Member, "id" | "role">;
  readonly changes = new Map<string, Change>();
  /** The revision at which the group was read. */
  readonly baseRevision: number;
  prefetched: Prefetched = { prefixes: {}, rows: {} };
  group: Group;
  /** The revision that a change made now gets. */
  revision: number;
  groupChanged = false;
  deleted = false;
  /** Every phone must take a snapshot next. */
  voidsCursors = false;
  /** What the members' phones hear: that it changed, an answer, or nothing. */
  push: "changed" | AlarmResponse | null = "changed";
  private hasEvent = false;

  constructor(
    write: Write,
    group: Group,
    revision: number,
    role: Member["role"],
  ) {
    this.write = write;
    this.group = group;
    this.baseRevision = revision;
    this.revision = revision + 1;
    this.member = { id: write.caller.profileId, role };
    write.edits.push(this);
  }

  get changed(): boolean {
    return this.changes.size > 0 || this.groupChanged || this.voidsCursors;
  }

  requireOwner(): void {
    if (this.member.role !== "owner") {
      throw new Refusal("forbidden", "Only the group's owner can do this.");
    }
  }

  requireEditor(): void {
    if (!mayEdit(this.member.role, this.group.editPolicy)) {
      throw new Refusal("forbidden", "Only editors can change this.");
    }
  }

  async find<C extends Collection>(
    collection: C,
    id: string,
  ): Promise<Row<C> | undefined> {
    const { prefixes, rows } = this.prefetched;
    const prefix = prefixes[collection];
    if (prefix !== undefined && id.startsWith(prefix)) {
      return (rows[`${collection}/${id}`] ?? undefined) as Row<C> | undefined;
    }
    return findRecord(this.write.db, this.group.id, collection, id);
  }

  list<C extends Collection>(collection: C, condition?: RawBuilder<unknown>) {
    return listRecords(this.write.db, this.group.id, collection, condition);
  }

  /** Refuses a new row if another group holds its id, or this one has no room. */
  admit(collection: Capped, id: string): Promise<void> {
    return admit(this.write, this.group.id, collection, id);
  }

  update(fields: Partial<Omit<Group, "id" | "createdAt">>): Group {
    this.group = { ...this.group, ...fields };
    this.groupChanged = true;
    return this.group;
  }

  put<C extends Collection>(collection: C, row: Row<C>): Row<C> {
    this.record(collection, (row as { id: string }).id, row);
    return row;
  }

  remove(collection: Collection, id: string): void {
    this.record(collection, id, null);
  }

  /** Adds an event to the feed: the caller's, and of now, unless `otherwise` says. */
  log(
    type: ActivityEvent["type"],
    targetId: string | null,
    detail: ActivityEvent["detail"],
    otherwise?: Partial<Pick<ActivityEvent, "actorId" | "actorName" | "at">>,
  ): void {
    // The feed is paged by revision, so no two events share one.
    if (this.hasEvent) this.revision += 1;
    this.hasEvent = true;
    this.put("activity", {
      id: randomUUID(),
      groupId: this.group.id,
      revision: this.revision,
      actorId: this.member.id,
      actorName: this.write.caller.displayName,
      type,
      targetId,
      at: this.write.now,
      detail,
      ...otherwise,
    });
  }

  private record<C extends Collection>(
    collection: C,
    id: string,
    data: Row<C> | null,
  ): void {
    this.changes.set(`${collection}/${id}`, {
      collection,
      id,
      revision: this.revision,
      data,
      ends_at: endOf(collection, data, this.write.now),
    });
  }
}
