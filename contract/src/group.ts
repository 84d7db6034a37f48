import * as v from "valibot";

import { DisplayName, GroupName, Id, Instant, ZoneId } from "./fields.ts";

export const EditPolicy = v.picklist(["everyone", "admins"]);
export type EditPolicy = v.InferOutput<typeof EditPolicy>;

export const Role = v.picklist(["owner", "admin", "member"]);
export type Role = v.InferOutput<typeof Role>;

export const Group = v.object({
  id: Id,
  name: GroupName,
  ownerId: Id,
  editPolicy: EditPolicy,
  inviteCode: v.string(),
  createdAt: Instant,
});
export type Group = v.InferOutput<typeof Group>;

export const Member = v.object({
  /** The member's profile id. */
  id: Id,
  role: Role,
  displayName: DisplayName,
  zone: ZoneId,
  joinedAt: Instant,
});
export type Member = v.InferOutput<typeof Member>;
