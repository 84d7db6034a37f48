import { randomBytes } from "node:crypto";

import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from "react-native";

import { nativeFs } from "./nativeFs";
import { displayed, nativeNotifee, service, triggers } from "./nativeNotifee";
import { nativeSound, players } from "./nativeSound";

// Import this file first: libraries look for the OS and their native modules as they load.
Platform.OS = "android";
Platform.select = (choices) =>
  choices.android ?? choices.native ?? choices.default;
jest.unmock("react-native/Libraries/AppState/AppState");

const emitter = { addListener() {}, removeListeners() {} };
const resolving = (value?) => jest.fn(async () => value);
const rows = new Map();
const secrets = new Map();
const taskEnds = [() => {}];

export const native = Object.assign(NativeModules, {
  AppState: {
    ...emitter,
    getConstants: () => ({ initialAppState: "background" }),
    getCurrentAppState() {},
  },
  HeadlessJsTaskSupport: { notifyTaskFinished: (id) => taskEnds[id]() },
  NotifeeApiModule: nativeNotifee,
  ReactNativeFs: nativeFs,
  RNSound: nativeSound,
  RNAsyncStorage: {
    getKeys: async () => [...rows.keys()],
    getValues: jest.fn(async (_database, keys) =>
      keys.map((key) => ({ key, value: rows.get(key) ?? null })),
    ),
    setValues: jest.fn(async (_database, entries) =>
      entries.forEach(({ key, value }) => rows.set(key, value)),
    ),
    removeValues: async (_database, keys) =>
      keys.forEach((key) => rows.delete(key)),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(
      async (options) => secrets.get(options.service) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(async (options, username, password) =>
      secrets.set(options.service, { username, password }),
    ),
  },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageTag: "en-GB" }]),
    getTimeZone: jest.fn(() => "Europe/Berlin"),
    uses24HourClock: () => true,
  },
  RNGetRandomValues: {
    getRandomBase64: jest.fn((count) => randomBytes(count).toString("base64")),
  },
  RNCNetInfo: {
    ...emitter,
    getCurrentState: resolving({ type: "wifi", isConnected: true }),
  },
  RNCConfigModule: {
    getConfig: () => ({ config: { SERVER_URL: "https://clock.invalid" } }),
  },
  RNBackgroundFetch: { ...emitter, configure: resolving(2), finish: jest.fn() },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: resolving(false),
    open: resolving({ success: true }),
  },
  DeviceClock: {
    monotonic: jest.fn(() => Date.now() - Date.UTC(2020, 0)),
    bootId: () => "7",
    firstWeekday: () => 1,
  },
  BackstopAndroid: {
    arm: resolving(),
    disarm: resolving(),
    claim: resolving(),
    snoozed: resolving([]),
    records: resolving([]),
    forgetRecords: resolving(),
  },
  RingingAndroid: {
    takeAlarmStream: resolving(),
    releaseAlarmStream: jest.fn(),
    vibrate: jest.fn(),
    setRinging: jest.fn(),
    redirectActions: jest.fn(async (target) =>
      [...displayed.values()].some(({ android }) => android.tag === target),
    ),
  },
  WakeLockAndroid: {
    held: false,
    acquire: () => (native.WakeLockAndroid.held = true),
    letGo: () => (native.WakeLockAndroid.held = false),
  },
  WidgetsAndroid: { publish: resolving() },
  AndroidWidget: {
    getWidgetInfo: jest.fn(async (widgetName) => [
      { widgetName, widgetId: 1, width: 160, height: 102 },
    ]),
    drawWidgetById: jest.fn(),
  },
  RestrictionsAndroid: {
    canUseFullScreen: resolving(true),
    isBackgroundRestricted: resolving(false),
    openFullScreenSettings: resolving(),
  },
});

export function wipePhone() {
  jest.clearAllMocks();
  [rows, secrets, triggers, displayed, players].forEach((map) => map.clear());
  service.notification = null;
  setAppState("background");
}

/** Resolves when JavaScript tells Android that the task has ended. */
export function runTask(name, data) {
  return new Promise<void>((resolve) =>
    AppRegistry.startHeadlessTask(taskEnds.push(resolve) - 1, name, data),
  );
}

export const notifeeEvent = (type, detail) =>
  runTask("app.notifee.notification-event", { type, detail });

export async function fireTrigger(id) {
  const { notification } = triggers.get(id);
  triggers.delete(id);
  await nativeNotifee.displayNotification(notification);
  const delivered = 3;
  await notifeeEvent(delivered, { notification });
}

export function pressButton(notification, id) {
  const { pressAction } = notification.android.actions.find(
    (action) => action.pressAction.id === id,
  );
  const actionPress = 2;
  return notifeeEvent(actionPress, { notification, pressAction });
}

export function setAppState(state) {
  DeviceEventEmitter.emit("appStateDidChange", { app_state: state });
}

export const idle = () => new Promise((resolve) => setImmediate(resolve));
