import { askToSync } from "../feed/notices.ts";
import type { Write } from "../groups/groupEdit.ts";
import { hasMember, openGroups } from "../groups/openGroup.ts";
import { type Handlers, writing } from "../http/handler.ts";
import { deleteProfile } from "./deleteProfile.ts";
import { forgetDevice } from "./devices.ts";
import { register } from "./register.ts";

async function showInGroups(write: Write, name?: string, deviceZone?: string) {
  const { profileId } = write.caller;
  for (const edit of await openGroups(write, hasMember(profileId))) {
    const member = await edit.find("members", profileId);
    if (!member) continue;
    const displayName = name ?? member.displayName;
    const zone = deviceZone ?? member.zone;
    if (displayName !== member.displayName || zone !== member.zone) {
      edit.put("members", { ...member, displayName, zone });
    }
  }
}

export const profileHandlers = {
  register,

  updateProfile: writing(
    async ({ displayName, deviceZone, pushToken }, write) => {
      const { db, caller } = write;
      if (deviceZone || pushToken) {
        await db
          .updateTable("devices")
          .set({ zone: deviceZone, push_token: pushToken })
          .where("profile_id", "=", caller.profileId)
          .where("id", "=", caller.deviceId)
          .execute();
      }
      if (displayName && displayName !== caller.displayName) {
        await db
          .updateTable("profiles")
          .set({ display_name: displayName })
          .where("id", "=", caller.profileId)
          .execute();
        await askToSync(db, [caller.profileId]);
      }
      if (displayName || deviceZone)
        await showInGroups(write, displayName, deviceZone);
      return {};
    },
  ),

  signOut: writing(async (_input, write) => {
    await forgetDevice(write, write.caller.deviceId);
    return {};
  }),

  deleteProfile: writing(async (_input, write) => {
    await deleteProfile(write);
    return {};
  }),
} satisfies Partial<Handlers>;
