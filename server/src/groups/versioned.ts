import {
  matchesPrecondition,
  type Precondition,
  Refusal,
  type Row,
} from "@social-clock/contract";

import type { GroupEdit, Write } from "./groupEdit.ts";
import { openGroup } from "./openGroup.ts";

type Versioned = "alarms" | "presets";

interface Target extends Precondition {
  groupId: string;
  id: string;
}

/** Checks the precondition under the group's lock, so that one edit of a version wins. */
export async function openVersion<C extends Versioned>(
  write: Write,
  collection: C,
  target: Target,
): Promise<{ edit: GroupEdit; current: Row<C> | undefined }> {
  const edit = await openGroup(write, target.groupId);
  edit.requireEditor();
  const current = await edit.find(collection, target.id);
  if (current && !matchesPrecondition(current, target)) {
    throw new Refusal("stale_version", "Someone else changed this first.");
  }
  return { edit, current };
}

/** `openVersion` for a save. `metadata` holds the fields that the server sets on the next version. */
export async function prepareNextVersion<C extends Versioned>(
  write: Write,
  collection: C,
  target: Target,
) {
  const { edit, current } = await openVersion(write, collection, target);
  if (!current) {
    if (target.expectedVersion > 0)
      throw new Refusal("not_found", "This has been deleted.");
    await edit.admit(collection, target.id);
  }
  const metadata = {
    ownerProfileId: current ? current.ownerProfileId : edit.member.id,
    updatedBy: edit.member.id,
    updatedAt: write.now,
    version: target.expectedVersion + 1,
  };
  return { edit, current, metadata };
}
