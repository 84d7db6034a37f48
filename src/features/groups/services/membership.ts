import {
  invitationLink,
  isFor,
  parseInvitation,
  printInviteCode,
  type RouteOutput,
} from "@social-clock/contract";

import type { Core } from "../../../core/core";
import { ExplainedFailure } from "../../../core/failure";
import { isFinalRefusal } from "../../../core/sync/failures";
import type { QuietHours } from "../../../models/QuietHours";

export type Invitation = RouteOutput<"previewGroup"> & { code: string };

export interface JoiningTerms {
  /** The alarms that are not to ring for me. */
  optOut: string[];
  quietHours: QuietHours | null;
}

/** The group that a code, link or pasted invitation leads to, with the alarms that would ring for me. */
export async function readInvitation(
  { sync, store, i18n }: Core,
  text: string,
): Promise<Invitation> {
  const code = parseInvitation(text);
  if (!code) throw new ExplainedFailure(i18n.t("groups.join.notACode"));
  const group = await sync.call("previewGroup", { code });
  const me = store.get().profile?.id ?? "";
  return {
    ...group,
    code,
    alarms: group.alarms.filter((alarm) => isFor(alarm, me)),
  };
}

export function setQuietHours(
  { store }: Core,
  groupId: string,
  hours: QuietHours | null,
): Promise<void> {
  return store.save(({ quietHours }) => {
    if (hours) quietHours[groupId] = hours;
    else delete quietHours[groupId];
  });
}

export async function joinGroup(
  core: Core,
  { id, code }: Invitation,
  { optOut, quietHours }: JoiningTerms,
): Promise<void> {
  // Stored first, so that they hold even if the reply is lost.
  await setQuietHours(core, id, quietHours);
  try {
    await core.sync.call("joinGroup", { code, optOut });
  } catch (error) {
    if (isFinalRefusal(error)) await setQuietHours(core, id, null);
    throw error;
  }
}

export function shareInvitation(
  { services, i18n }: Core,
  { name, inviteCode }: RouteOutput<"createGroup">,
): Promise<void> {
  return services.share.text(
    i18n.t("groups.invite.message", {
      name,
      code: printInviteCode(inviteCode),
      link: invitationLink(inviteCode),
    }),
  );
}
