import {
  matchesPrecondition,
  type Precondition,
  Refusal,
  type Row,
} from "@social-clock/contract";

import type { GroupEdit } from "./groupEdit.ts";

type Versioned = "alarms" | "presets";

interface Target extends Precondition {
  id: string;
}

/** Returns the current row, if any, after checking the caller's permission and the precondition. */
export async function findEditable<C extends Versioned>(
  edit: GroupEdit,
  collection: C,
  target: Target,
): Promise<Row<C> | undefined> {
  edit.requireEditor();
  const current = await edit.find(collection, target.id);
  if (current && !matchesPrecondition(current, target)) {
    throw new Refusal("stale_version", "Someone else changed this first.");
  }
  return current;
}

/** `findEditable` for a save. `metadata` holds the fields that the server sets on the next version. */
export async function prepareNextVersion<C extends Versioned>(
  edit: GroupEdit,
  collection: C,
  target: Target,
) {
  const current = await findEditable(edit, collection, target);
  if (!current) {
    if (target.expectedVersion > 0)
      throw new Refusal("not_found", "This has been deleted.");
    await edit.admit(collection, target.id);
  }
  const metadata = {
    ownerProfileId: current ? current.ownerProfileId : edit.member.id,
    updatedBy: edit.member.id,
    updatedAt: edit.write.now,
    version: target.expectedVersion + 1,
  };
  return { current, metadata };
}
