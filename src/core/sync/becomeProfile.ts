import { current } from "immer";

import type { Profile } from "../../models/Profile";
import type { Recipe } from "../storage/store";
import { lostAlarmNotices } from "./notices";

/** Drops all that belonged to the former profile. Personal data stays, and so does a purchase that was paid for. */
export function becomeProfile(profile: Profile): Recipe {
  return (draft) => {
    const pendingReceipt = draft.profile?.pendingReceipt ?? null;
    draft.profile = { ...profile, pendingReceipt };
    draft.epoch = null;
    draft.groups = {};
    draft.outbox = [];
    draft.quietHours = {};
    draft.live.heard = [];
  };
}

/** The same when the user did not ask for it, and so must be told. */
export function replaceLostProfile(profile: Profile): Recipe {
  return (draft) => {
    const before = current(draft);
    const at = profile.createdAt;
    becomeProfile(profile)(draft);
    draft.notices.push(
      { id: `profileDeleted:${profile.id}`, at, type: "profileDeleted" },
      ...lostAlarmNotices(before, current(draft), at),
    );
  };
}
