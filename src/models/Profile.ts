import {
  DisplayName,
  Id,
  Instant,
  Receipt,
  RecoverySecret,
} from "@social-clock/contract";
import * as v from "valibot";

export const Profile = v.object({
  id: Id,
  displayName: DisplayName,
  /** False while the name is the one made up at first launch. */
  nameChosen: v.boolean(),
  createdAt: Instant,
  supporter: v.boolean(),
  /** Paid for, but not yet recorded by the server. */
  pendingReceipt: v.nullable(Receipt),
  /** What the server last heard from this device; null before registration. */
  registered: v.nullable(
    v.object({ displayName: v.string(), deviceZone: v.string() }),
  ),
});
export type Profile = v.InferOutput<typeof Profile>;

/** Kept in the keystore alone. */
export const Credentials = v.object({
  profileId: Id,
  recoverySecret: RecoverySecret,
  deviceId: Id,
  token: v.nullable(v.string()),
});
export type Credentials = v.InferOutput<typeof Credentials>;
