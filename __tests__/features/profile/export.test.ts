import { exportProfile } from "../../../src/features/profile/services/exportProfile";
import { addPersonal } from "../../core/ringing/scene";
import {
  addAlarm,
  createFamily,
  createScene,
  failEvery,
  rename,
} from "../../core/sync/scene";
import { exportText } from "./support";

describe("profile export", () => {
  it("goes to the share sheet and leaves no copy", async () => {
    const phone = await createScene().openPhone();
    await exportProfile(phone.core);
    expect(phone.holder.sharedFiles).toMatchObject([
      { name: "social-clock-profile-2027-01-11.json" },
    ]);
    expect(phone.data.files).toEqual({});
  });

  it("leaves no copy when the share sheet fails", async () => {
    const phone = await createScene().openPhone();
    failEvery(phone, "share.file");
    await expect(exportProfile(phone.core)).rejects.toThrow(
      "The profile couldn't be exported",
    );
    expect(phone.data.files).toEqual({});
  });

  it("is removed at the next launch if the process died under the share sheet", async () => {
    const scene = createScene();
    const phone = await scene.openPhone();
    phone.holder.share = () => new Promise(() => undefined);
    exportProfile(phone.core);
    await scene.time.settle();
    expect(Object.keys(phone.data.files)).toHaveLength(1);
    await scene.restart(phone);
    expect(phone.data.files).toEqual({});
  });

  it("contains the recovery secret and personal alarms, but no token or group data", async () => {
    const { anna, groupId } = await createFamily();
    await addAlarm(anna, groupId, { label: "Shared" });
    await addPersonal(anna, { label: "Personal" });
    const text = await exportText(anna);
    const { recoverySecret, token } = anna.data.keystore;
    expect(JSON.parse(text)).toMatchObject({
      recoverySecret,
      alarms: [{ label: "Personal" }],
    });
    expect(text).not.toContain(token);
    expect(text).not.toContain(groupId);
  });

  it("escapes every non-ASCII character", async () => {
    const phone = await createScene().openPhone();
    await rename(phone, "Jürgen 花子 🌅");
    const text = await exportText(phone);
    expect(text).toMatch(/^[\n -~]+$/);
    expect(JSON.parse(text).displayName).toBe("Jürgen 花子 🌅");
  });
});
