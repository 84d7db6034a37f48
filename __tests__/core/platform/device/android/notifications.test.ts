import "../support/android";

import { EventType } from "@notifee/react-native";
import { Linking } from "react-native";

import { events, services } from "../support/adapters";
import { native, notifeeEvent } from "../support/android";
import { channels, displayed, nativeNotifee } from "../support/nativeNotifee";

const { notifications, links, permissions } = services;
const tea = { id: "tea", category: "running", title: "Tea", body: "", link: "socialclock://timers" };

test("a user's text is not read as HTML", async () => {
  await notifications.show({ ...tea, title: "<b>Tea</b> & cake", body: "1 < 2\nthree" });
  expect(displayed.get("tea")).toMatchObject({
    title: "&lt;b&gt;Tea&lt;/b&gt; &amp; cake",
    body: "1 &lt; 2<br>three",
    android: { style: { text: "1 &lt; 2<br>three" } },
  });
});

test("the system ticks a running timer's digits until it is cancelled", async () => {
  const ticker = { direction: "down", at: 1_800_000_000_000 };
  await notifications.show({ ...tea, ongoing: true, ticker });
  expect(displayed.get("tea").android).toMatchObject({
    ongoing: true,
    onlyAlertOnce: true,
    showChronometer: true,
    chronometerDirection: "down",
    timestamp: ticker.at,
  });
  await notifications.cancel("tea");
  expect(await notifications.shown()).toEqual([]);
});

test("channels take the phone's language, and only news makes a sound", async () => {
  native.RNLocalize.getLocales.mockReturnValueOnce([{ languageTag: "de-AT" }]);
  await notifications.show(tea);
  expect(channels.get("activity").name).toBe("Gruppenaktivität");
  expect([...channels.values()].filter(({ sound }) => sound).map(({ id }) => id)).toEqual([
    "missed", "sharedAlarms", "countdowns", "activity",
  ]);
});

describe("a tap on a notification", () => {
  const tap = () => ({ notification: displayed.get("tea"), pressAction: { id: "default" } });
  beforeEach(() => notifications.show(tea));

  test("opens its link in the running app", async () => {
    const open = jest.fn();
    const stop = links.listen(open);
    await notifeeEvent(EventType.PRESS, tap());
    stop();
    expect(open.mock.calls).toEqual([[tea.link]]);
  });

  test("waits for the screens, and opens once", async () => {
    await notifeeEvent(EventType.PRESS, tap());
    expect(await links.initial()).toBe(tea.link);
    expect(await links.initial()).toBeNull();
  });

  test("opens its link when it launched the app, which a button does not", async () => {
    nativeNotifee.getInitialNotification
      .mockResolvedValueOnce(tap())
      .mockResolvedValueOnce({ ...tap(), pressAction: { id: "pause" } });
    expect(await links.initial()).toBe(tea.link);
    expect(await links.initial()).toBeNull();
  });
});

describe("permissions", () => {
  const restrictions = native.RestrictionsAndroid;
  const settings = nativeNotifee.getNotificationSettings;

  test.each([
    ["notifications", settings, { authorizationStatus: 0, android: { alarm: 1 } }, nativeNotifee.openNotificationSettings],
    ["notifications", nativeNotifee.isChannelBlocked, true, nativeNotifee.openNotificationSettings],
    ["exactAlarms", settings, { authorizationStatus: 1, android: { alarm: 0 } }, nativeNotifee.openAlarmPermissionSettings],
    ["fullScreen", restrictions.canUseFullScreen, false, restrictions.openFullScreenSettings],
    ["background", restrictions.isBackgroundRestricted, true, Linking.openSettings],
  ])("a refusal of %s is seen, and leads to its settings page", async (name, check, answer, page) => {
    check.mockResolvedValueOnce(answer);
    const refused = Object.entries(await permissions.check()).filter(([, granted]) => !granted);
    expect(refused).toEqual([[name, false]]);
    await permissions.openSettings(name);
    expect(page).toHaveBeenCalledTimes(1);
  });

  test("the request shows Android's question", async () => {
    await permissions.request();
    expect(nativeNotifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("the closed app hears that notifications were switched", async () => {
    await notifeeEvent(EventType.APP_BLOCKED, { blocked: false });
    expect(events()).toEqual([{ type: "changed" }]);
  });
});
