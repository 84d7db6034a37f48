import { closeSockets } from "../feed/notices.ts";
import type { Write } from "../groups/groupEdit.ts";
import { removeReports } from "../reports/reports.ts";

/** Signs out one of the caller's devices. */
export async function forgetDevice(
  write: Write,
  deviceId: string,
): Promise<void> {
  const { db, caller } = write;
  await removeReports(write, deviceId);
  const devices = await db
    .deleteFrom("devices")
    .where("profile_id", "=", caller.profileId)
    .where("id", "=", deviceId)
    .returning("token_hash")
    .execute();
  await closeSockets(db, caller.profileId, devices);
}
