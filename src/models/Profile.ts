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
  /** What the server is known to have heard from this device; null before registration. */
  registered: v.nullable(
    v.partial(
      v.object({
        displayName: v.string(),
        deviceZone: v.string(),
        pushToken: v.string(),
      }),
    ),
  ),
});
export type Profile = v.InferOutput<typeof Profile>;

const Login = v.object({
  profileId: Id,
  recoverySecret: RecoverySecret,
  deviceId: Id,
  token: v.nullable(v.string()),
});

/** Kept in the keystore alone. */
export const Credentials = v.object({
  ...Login.entries,
  /** The profile that is being switched to. It counts from the moment that the store names it. */
  incoming: v.optional(Login),
  /** Tokens of this device's earlier profiles, until the server has been told to forget them. */
  formerTokens: v.optional(v.array(v.string())),
});
export type Credentials = v.InferOutput<typeof Credentials>;
