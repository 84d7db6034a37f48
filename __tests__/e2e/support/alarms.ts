import type { PhonePage } from "./stage";

export interface AlarmInput {
  /** "07:00" */
  time?: string;
  label?: string;
  /** The weekday chips to toggle. Day 0 is Sunday. */
  days?: number[];
  /** The name of a group. */
  group?: string;
  /** "group" uses the zone of the phone that edits the alarm. */
  zoneMode?: "local" | "group";
  responseMode?: "individual" | "together";
}

/** The rows of the Alarms tab, filtered by `text` if it is given. */
export function getAlarmRow(phone: PhonePage, text?: string) {
  return phone
    .getByTestId("alarm-list")
    .getByTestId("alarm-row")
    .filter({ hasText: text });
}

export async function selectOption(
  phone: PhonePage,
  rowTestId: string,
  value: string,
) {
  await phone.getByTestId(rowTestId).click();
  await phone.getByTestId(`${rowTestId}-${value}`).click();
}

/** Enters `input` in the open editor, without saving. */
export async function fillAlarmForm(phone: PhonePage, input: AlarmInput) {
  if (input.time) {
    await phone.getByTestId("alarm-edit-time").click();
    await phone.pick(input.time);
  }
  for (const day of input.days ?? [])
    await phone.getByTestId(`weekday-${day}`).click();
  if (input.label) await phone.getByTestId("alarm-label").fill(input.label);
  if (input.group) {
    await phone.getByTestId("group-row").click();
    await phone.getByRole("radio", { name: input.group }).click();
  }
  if (input.zoneMode) await selectOption(phone, "zone-mode", input.zoneMode);
  if (input.responseMode)
    await selectOption(phone, "response-mode", input.responseMode);
}

export async function saveAlarmForm(phone: PhonePage) {
  await phone.getByTestId("alarm-save").click();
  await phone.getByTestId("alarm-edit").waitFor({ state: "detached" });
}

/** Starts on any tab, and ends on the Alarms tab. */
export async function addAlarm(phone: PhonePage, input: AlarmInput) {
  await phone.getByTestId("tab-Alarms").click();
  await phone.getByTestId("add-alarm").click();
  await fillAlarmForm(phone, input);
  await saveAlarmForm(phone);
}

/** Opens the editor of the alarm whose row contains `text`. */
export async function openAlarm(phone: PhonePage, text?: string) {
  await phone.getByTestId("tab-Alarms").click();
  await getAlarmRow(phone, text).getByTestId("alarm-open").click();
  await phone.getByTestId("alarm-edit").waitFor();
}
