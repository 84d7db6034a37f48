import {
  limits,
  Refusal,
  reportId,
  reportRenewalMs,
  type RouteRequest,
} from "@social-clock/contract";

import {
  asMember,
  type Context,
  groupsOf,
  type Handlers,
  type Host,
} from "../context";
import { deleteWhere, type Session } from "../data";
import { changesSince } from "../history";
import { localTransactionId } from "../localReceipts";
import { revise } from "../revisions";

export function isSupporter({ data, profile }: Context): boolean {
  return Object.values(data.purchases).includes(profile.id);
}

function refreshMemberships(context: Context, newZone?: string): void {
  const { displayName } = context.profile;
  for (const stored of groupsOf(context)) {
    const { member } = asMember(context, stored.group.id);
    const zone = newZone ?? member.zone;
    if (member.displayName !== displayName || member.zone !== zone)
      revise(context, stored).put("members", { ...member, displayName, zone });
  }
}

function forgetDevice(context: Context, session: Session): void {
  deleteWhere(context.data.sessions, (held) => held === session);
  const id = reportId(session.profileId, session.deviceId);
  for (const stored of groupsOf(context)) {
    if (id in stored.reports)
      revise(context, stored).remove("reports", (row) => row.id === id);
  }
}

export function register(host: Host, input: RouteRequest<"register">) {
  const { data } = host;
  const { id, recoverySecret, displayName, deviceId = host.newId() } = input;
  if (data.deletedProfileIds.includes(id)) {
    throw new Refusal("profile_deleted", "This profile has been deleted");
  }
  const profile = (data.profiles[id] ??= { id, recoverySecret, displayName });
  if (profile.recoverySecret !== recoverySecret) {
    throw new Refusal("wrong_secret", "This is not the profile's secret");
  }
  deleteWhere(
    data.sessions,
    (held) => held.profileId === id && held.deviceId === deviceId,
  );
  const zone = input.deviceZone;
  const session = { profileId: id, deviceId, zone, seenAt: host.now() };
  const context = { ...host, profile, session };
  Object.values(data.sessions)
    .filter(({ profileId }) => profileId === id)
    .sort((a, b) => a.seenAt - b.seenAt)
    .slice(0, 1 - limits.devicesPerProfile)
    .forEach((unseen) => forgetDevice(context, unseen));
  const token = host.newId();
  data.sessions[token] = session;
  return { token };
}

export const profileHandlers = {
  updateProfile(context, { displayName, deviceZone }) {
    const { profile } = context;
    if (displayName && displayName !== profile.displayName) {
      profile.displayName = displayName;
      context.push([profile.id], { type: "sync" });
    }
    if (deviceZone) context.session.zone = deviceZone;
    refreshMemberships(context, deviceZone);
    return {};
  },

  signOut(context) {
    forgetDevice(context, context.session);
    return {};
  },

  recordPurchase({ data, profile, push }, receipt) {
    const purchaseId = `${receipt.store}:${localTransactionId(receipt)}`;
    const formerId = data.purchases[purchaseId] ?? profile.id;
    data.purchases[purchaseId] = profile.id;
    push([formerId, profile.id], { type: "sync" });
    return { supporter: true };
  },

  sync(context, { cursor }) {
    const { data, profile, session } = context;
    const now = context.now();
    if (now - session.seenAt >= reportRenewalMs) session.seenAt = now;
    const groups = groupsOf(context);
    for (const stored of groups) {
      const report = stored.reports[reportId(profile.id, session.deviceId)];
      if (report && now - report.seenAt >= reportRenewalMs)
        revise(context, stored, { audience: [] }).put("reports", {
          ...report,
          seenAt: now,
        });
    }
    const known = cursor?.epoch === data.epoch ? cursor.revisions : {};
    return {
      epoch: data.epoch,
      now,
      profile: {
        displayName: profile.displayName,
        supporter: isSupporter(context),
      },
      groupIds: groups.map(({ group }) => group.id),
      changes: groups
        .filter(({ group, revision }) => known[group.id] !== revision)
        .map((stored) => changesSince(stored, known[stored.group.id], now)),
    };
  },
} satisfies Partial<Handlers>;
