import { addAlarm, createFamily, rename } from "../../core/sync/scene";

/** Anna and Ben share the daily 07:00 alarm "School", modified by `alarmFields`. The time is Monday 06:00. */
export async function createSharedAlarm(alarmFields?, benPhoneSetup?) {
  const family = await createFamily(benPhoneSetup);
  await rename(family.anna, "Anna");
  await rename(family.ben, "Ben");
  return {
    ...family,
    alarmId: await addAlarm(family.anna, family.groupId, alarmFields),
  };
}
