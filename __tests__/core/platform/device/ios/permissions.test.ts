import "./support/ios";

import { Linking } from "react-native";

import { services } from "./support/adapters";
import { alarmKit, nativeAlarmKit } from "./support/nativeAlarmKit";
import { authorizationStatus, nativeNotifee, notificationCenter } from "./support/nativeNotifee";

const { permissions } = services;

test.each([
  ["authorized", true],
  ["unavailable", true],
  ["notDetermined", false],
  ["denied", false],
])("when AlarmKit is %s, exactAlarms is %s", async (authorization, exactAlarms) => {
  alarmKit.authorization = authorization;
  expect(await permissions.check()).toEqual({ notifications: true, exactAlarms, fullScreen: true, background: true });
});

test.each(["notDetermined", "denied", "provisional"])("%s notifications are not granted", async (status) => {
  notificationCenter.authorizationStatus = authorizationStatus[status];
  expect(await permissions.check()).toMatchObject({ notifications: false });
});

test("request asks for notifications and AlarmKit", async () => {
  alarmKit.authorization = "notDetermined";
  await permissions.request();
  expect(nativeNotifee.requestPermission.mock.lastCall[0]).toMatchObject({ alert: true, sound: true });
  expect(nativeAlarmKit.requestAuthorization).toHaveBeenCalledTimes(1);
});

test("openSettings opens Settings for a denied permission", async () => {
  alarmKit.authorization = "denied";
  await permissions.openSettings("exactAlarms");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("openSettings requests a permission that was never requested", async () => {
  alarmKit.authorization = "notDetermined";
  await permissions.openSettings("exactAlarms");
  expect(nativeAlarmKit.requestAuthorization).toHaveBeenCalledTimes(1);
  expect(Linking.openSettings).not.toHaveBeenCalled();
});
