import { randomUUID } from "node:crypto";

import { DeviceEventEmitter } from "react-native";

export const systemChangeEvent = "onSystemChange";

/** The state of AlarmKit and AlarmStore.swift. `alarms` is keyed by entry id. */
export const alarmKit = {};

export function resetAlarmKit() {
  Object.assign(alarmKit, { authorization: "authorized", alarms: new Map(), records: [] });
}

const isAuthorized = () => alarmKit.authorization === "authorized";

export const nativeAlarmKit = {
  getAuthorization: async () => alarmKit.authorization,
  requestAuthorization: jest.fn(async () => {}),
  scheduleAlarm: jest.fn(async (request) => {
    if (!isAuthorized()) throw new Error("AlarmKit is not authorized");
    alarmKit.alarms.set(request.entryId, { ...request, snoozeCount: 0 });
  }),
  cancelAlarm: async (entryId) => isAuthorized() && alarmKit.alarms.delete(entryId),
  listAlarms: async () => (isAuthorized() ? [...alarmKit.alarms.values()] : []),
  listRecords: async () => [...alarmKit.records],
  async deleteRecords(ids) {
    alarmKit.records = alarmKit.records.filter(({ id }) => !ids.includes(id));
  },
};

function addRecord({ payload }, outcome) {
  alarmKit.records.push({ id: randomUUID(), payload, outcome, at: Date.now() });
  DeviceEventEmitter.emit(systemChangeEvent);
}

export function pressStop(alarm) {
  alarmKit.alarms.delete(alarm.entryId);
  addRecord(alarm, "stopped");
}

export function pressSnooze(alarm) {
  alarm.at = Date.now() + alarm.snoozeMs;
  alarm.snoozeCount += 1;
  addRecord(alarm, "snoozed");
}
