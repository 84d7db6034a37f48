import type { Alarm } from "./alarm.ts";

/**
 * Identifies the row that an edit was based on. `expectedVersion` alone is ambiguous: version
 * numbers repeat after a database restore, and after a row is deleted and created again.
 */
export interface Precondition {
  /** 0 for a new row. */
  expectedVersion: number;
  /** The base row's `updatedAt`, as received from the server. */
  expectedUpdatedAt?: number;
  /** For an edit based on the caller's own queued edit, whose `updatedAt` is not known yet. */
  expectedUpdatedBy?: string;
}

export function matchesPrecondition(
  row: Pick<Alarm, "version" | "updatedAt" | "updatedBy">,
  { expectedVersion, expectedUpdatedAt, expectedUpdatedBy }: Precondition,
): boolean {
  return (
    row.version === expectedVersion &&
    (expectedUpdatedAt === undefined || row.updatedAt === expectedUpdatedAt) &&
    (expectedUpdatedBy === undefined || row.updatedBy === expectedUpdatedBy)
  );
}

/** Separates a request's precondition from the fields to store. */
export function splitPrecondition<Input extends Precondition>({
  expectedVersion,
  expectedUpdatedAt,
  expectedUpdatedBy,
  ...fields
}: Input) {
  const precondition: Precondition = {
    expectedVersion,
    expectedUpdatedAt,
    expectedUpdatedBy,
  };
  return { precondition, fields };
}
