import { fireEvent, screen } from "@testing-library/react-native";

import { saveAlarm } from "../../../src/features/alarms/services/alarms";
import { createDraft } from "../../../src/features/alarms/services/draft";
import {
  addAlarm,
  createFamily,
  createScene,
  rename,
} from "../../core/sync/scene";
import { showApp } from "../../support/screens";

export const everyDay = [0, 1, 2, 3, 4, 5, 6];

/** Renders the app of `phone`. Each returned action waits for the work that it causes. */
export async function renderPhone(phone) {
  const app = await showApp({ time: phone.time }, phone);
  const pressElement = (element) =>
    app.settle(() => {
      fireEvent.press(element);
    });
  return {
    ...app,
    pressElement,
    async pressControls(...testIds) {
      for (const testId of testIds) await app.press(testId);
    },
    enterLabel: (text) => app.type("alarm-label", text),
  };
}

/** Renders a phone, at 06:00 on Monday in Berlin, that has a personal alarm for each item of `alarms`. */
export async function renderPersonalAlarms(alarms, phoneData = {}) {
  const phone = await createScene().openPhone(phoneData);
  for (const fields of alarms)
    await saveAlarm(phone.core, {
      ...createDraft(phone.core.store.get()),
      ...fields,
    });
  return { phone, ...(await renderPhone(phone)) };
}

/** Renders the phone of Ben, a member of Anna's group, which has the daily 07:00 alarm "School". */
export async function renderSharedAlarm(fields = {}, bensPhoneData = {}) {
  const family = await createFamily(bensPhoneData);
  await rename(family.anna, "Anna");
  await rename(family.ben, "Ben");
  const alarmId = await addAlarm(family.anna, family.groupId, fields);
  return { ...family, alarmId, ...(await renderPhone(family.ben)) };
}

/** The accessible name of each rendered alarm row. */
export function getRowNames() {
  return screen
    .queryAllByTestId("alarm-open")
    .map(({ props }) => props.accessibilityLabel);
}
