import "./support/android";

import { DeviceEventEmitter } from "react-native";
import Config from "react-native-config";

import { readServerUrl } from "../../../../src/core/platform/device/serverUrl";
import { readPhoneSettings } from "../../../../src/core/platform/phoneSettings";
import { events, handle, services } from "./support/adapters";
import { idle, native, runTask, setAppState } from "./support/android";

test("background fetch is scheduled at the first opening, to outlive the app", async () => {
  setAppState("active");
  await idle();
  expect(native.RNBackgroundFetch.configure.mock.calls).toMatchObject([
    [{ stopOnTerminate: false, startOnBoot: true, enableHeadless: true }],
  ]);

  DeviceEventEmitter.emit("fetch", { taskId: "one", timeout: false });
  DeviceEventEmitter.emit("fetch", { taskId: "late", timeout: true });
  await idle();
  expect(events()).toEqual([
    { type: "foreground" },
    { type: "backgroundFetch" },
  ]);
  expect(native.RNBackgroundFetch.finish.mock.calls).toEqual([
    ["late"],
    ["one"],
  ]);
});

test("a system dialog is no trip to the background, but may have changed a permission", () => {
  ["active", "inactive", "active", "background", "background"].forEach(
    setAppState,
  );
  expect(events().map(({ type }) => type)).toEqual([
    "foreground",
    "changed",
    "background",
  ]);
});

test("only losing or regaining the network is an event", async () => {
  const change = (type) =>
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", {
      type,
      isConnected: type !== "none",
    });
  const fetched = jest
    .spyOn(global, "fetch")
    .mockRejectedValue(new Error("offline"));
  ["cellular", "none", "wifi"].forEach(change);
  expect(events()).toEqual([{ type: "changed" }, { type: "changed" }]);
  expect(fetched).not.toHaveBeenCalled();

  native.RNCNetInfo.getCurrentState.mockResolvedValueOnce({
    type: "none",
    isConnected: false,
  });
  expect(await services.network.isOnline()).toBe(false);
  expect(await services.network.isOnline()).toBe(true);
});

test("the phone stays awake until the last event is dealt with", async () => {
  let finishBoot;
  handle.mockReturnValueOnce(new Promise((resolve) => (finishBoot = resolve)));
  const boot = runTask("SystemEvent", { type: "boot" });
  await runTask("SystemEvent", { type: "changed" });
  expect(native.WakeLockAndroid.held).toBe(true);
  finishBoot();
  await boot;
  expect(native.WakeLockAndroid.held).toBe(false);
});

test("the zone is read afresh each time", () => {
  expect(readPhoneSettings(services)).toEqual({
    zone: "Europe/Berlin",
    locale: "en-GB",
    phoneUses24h: true,
    firstWeekday: 1,
  });
  native.RNLocalize.getTimeZone.mockReturnValueOnce("Asia/Tokyo");
  expect(services.clock.zone()).toBe("Asia/Tokyo");
});

test("a cancelled timer does not run", async () => {
  const cancelled = jest.fn();
  services.clock.after(1, cancelled)();
  await new Promise((resolve) => services.clock.after(2, resolve));
  expect(cancelled).not.toHaveBeenCalled();
});

test("random bytes come from the OS", () => {
  const { crypto } = global;
  Object.defineProperty(global, "crypto", { value: {}, writable: true });
  global.RN$Bridgeless = true;
  jest.isolateModules(() => {
    jest.doMock("react-native/Libraries/BatchedBridge/NativeModules", () => ({
      default: native,
    }));
    require("react-native-get-random-values");
  });
  native.RNGetRandomValues.getRandomBase64.mockReturnValueOnce("AQID");
  expect([...services.device.randomBytes(3)]).toEqual([1, 2, 3]);
  Object.assign(global, { crypto, RN$Bridgeless: undefined });
});

test("a release build takes only an https server", () => {
  Config.SERVER_URL = " https://clock.invalid/api/ ";
  expect(readServerUrl(false)).toBe("https://clock.invalid/api");
  Config.SERVER_URL = "http://localhost:3000";
  expect(readServerUrl(true)).toBe("http://localhost:3000");
  expect(() => readServerUrl(false)).toThrow("SERVER_URL");
  Config.SERVER_URL = undefined;
  expect(() => readServerUrl(true)).toThrow("SERVER_URL");
});
