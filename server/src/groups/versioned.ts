import { Refusal, type Row } from "@social-clock/contract";

import type { GroupEdit, Write } from "./groupEdit.ts";
import { openGroup } from "./openGroup.ts";

type Versioned = "alarms" | "presets";

interface Target {
  groupId: string;
  id: string;
  expectedVersion: number;
}

/** The group's lock is held from here to the commit, so one edit of a version wins. */
export async function openVersion<C extends Versioned>(
  write: Write,
  collection: C,
  { groupId, id, expectedVersion }: Target,
): Promise<{ edit: GroupEdit; held: Row<C> | undefined }> {
  const edit = await openGroup(write, groupId);
  edit.requireEditor();
  const held = await edit.find(collection, id);
  if (held && held.version !== expectedVersion) {
    throw new Refusal("stale_version", "Someone else changed this first.");
  }
  return { edit, held };
}

/** The same for a save, with the fields that say where its next version belongs and who made it. */
export async function nextVersion<C extends Versioned>(
  write: Write,
  collection: C,
  target: Target,
) {
  const { id, groupId, expectedVersion } = target;
  const { edit, held } = await openVersion(write, collection, target);
  if (!held) {
    if (expectedVersion > 0)
      throw new Refusal("not_found", "This has been deleted.");
    await edit.admit(collection, id);
  }
  const stamp = {
    id,
    groupId,
    ownerProfileId: held ? held.ownerProfileId : edit.member.id,
    updatedBy: edit.member.id,
    updatedAt: write.now,
    version: expectedVersion + 1,
  };
  return { edit, held, stamp };
}
