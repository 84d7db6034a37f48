import type { Collection, GroupState } from "@social-clock/contract";

export interface Session {
  profileId: string;
  deviceId: string;
  zone: string;
  seenAt: number;
}

export interface StoredProfile {
  id: string;
  recoverySecret: string;
  displayName: string;
}

export interface StoredGroup extends GroupState {
  /** The rows that each recent revision touched, oldest first. */
  log: { revision: number; collection: Collection; id: string }[];
  /** A cursor below this revision gets a snapshot. */
  floor: number;
}

interface StoredReply {
  route: string;
  groupId: string | undefined;
  at: number;
  json: string;
}

/** All that the fake backend knows, as plain JSON. */
export interface BackendData {
  epoch: string;
  profiles: Record<string, StoredProfile>;
  deletedProfileIds: string[];
  deletedGroupIds: string[];
  /** By token. */
  sessions: Record<string, Session>;
  groups: Record<string, StoredGroup>;
  /** The profile that each purchase serves. */
  purchases: Record<string, string>;
  /** Base64, by the sound's id. */
  audio: Record<string, string>;
  /** By profile and idempotency key. */
  replies: Record<string, StoredReply>;
  prunedAt: number;
}

export function emptyData(epoch: string, now: number): BackendData {
  return {
    epoch,
    profiles: {},
    deletedProfileIds: [],
    deletedGroupIds: [],
    sessions: {},
    groups: {},
    purchases: {},
    audio: {},
    replies: {},
    prunedAt: now,
  };
}

/** A copy such as the network would make, so that no caller shares an object with the backend. */
export function overTheWire<T>(value: T): T {
  return JSON.parse(JSON.stringify(value)) as T;
}

export function deleteWhere<T>(
  table: Record<string, T>,
  matches: (row: T) => boolean,
): void {
  for (const [key, row] of Object.entries(table)) {
    if (matches(row)) delete table[key];
  }
}
