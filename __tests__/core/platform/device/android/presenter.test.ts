import { events, services } from "../support/adapters";
import { idle, native, pressButton } from "../support/android";
import { buildRingEntry } from "../support/buildRingEntry";
import { channels, displayed, nativeNotifee, service } from "../support/nativeNotifee";

const { presenter, background } = services;
const school = buildRingEntry("a").alert;
const tea = buildRingEntry("b", { title: "Tea" }).alert;
const systemExempted = 1024;
const specialUse = 2 ** 30;

const rings = () => [...displayed.values()].filter(({ android }) => android.fullScreenAction);
const titles = () => rings().map(({ title }) => title);
const serviceTypes = () => service.notification?.android.foregroundServiceTypes;

afterEach(async () => {
  await presenter.present([]);
  await background.stayAlive(null);
  // Skips the delay between stopping the service and starting it again.
  native.DeviceClock.monotonic.mockReturnValue(native.DeviceClock.monotonic() + 1000);
});

test("a ring opens only the ringing activity, from a silent heads-up channel", async () => {
  await presenter.present([school]);
  const launchActivity = "app.socialclock.ringing.RingingActivity";
  expect(rings()[0].android).toMatchObject({
    channelId: "ringing",
    category: "alarm",
    fullScreenAction: { launchActivity },
    pressAction: { launchActivity },
  });
  expect(channels.get("ringing")).toMatchObject({ importance: 4, vibration: false });
  expect(channels.get("ringing").sound).toBeUndefined();
  expect(await services.notifications.shown()).toEqual([]);
});

test("two rings both show, and the service lasts until the second is answered", async () => {
  await presenter.present([school]);
  await presenter.present([school, tea]);
  expect(titles()).toEqual(["School", "Tea"]);

  await presenter.present([tea]);
  expect(titles()).toEqual(["Tea"]);
  expect(serviceTypes()).toEqual([systemExempted]);
  expect(native.WakeLockAndroid.held).toBe(true);

  await presenter.present([]);
  expect(displayed.size).toBe(0);
  expect(service.notification).toBeNull();
  expect(native.WakeLockAndroid.held).toBe(false);
  expect(native.RingingAndroid.setRinging).toHaveBeenLastCalledWith(false);
});

test("a ring answered while it is being shown leaves nothing behind", async () => {
  const showing = presenter.present([school]);
  await Promise.resolve();
  await Promise.all([showing, presenter.present([])]);
  expect(displayed.size).toBe(0);
});

test("staying connected survives a ring, and holds no wake lock", async () => {
  await background.stayAlive({ title: "Connected", body: "" });
  expect(serviceTypes()).toEqual([specialUse]);
  await presenter.present([school]);
  expect(serviceTypes()).toEqual([systemExempted]);
  await presenter.present([]);
  expect(serviceTypes()).toEqual([specialUse]);
  expect(service.notification.title).toBe("Connected");
  expect(native.WakeLockAndroid.held).toBe(false);
});

test("a button answers its own ring, and the phone stays awake for the other", async () => {
  await presenter.present([school, tea]);
  await pressButton(rings()[1], "snooze");
  expect(events()).toEqual([{ type: "action", action: "snooze", target: tea.target }]);
  expect(native.WakeLockAndroid.held).toBe(true);
});

describe("buttons that need no unlock", () => {
  const { redirectActions } = native.RingingAndroid;

  test("replace those of a ring's notification", async () => {
    await presenter.present([school]);
    expect(redirectActions.mock.calls).toEqual([[school.target, ["snooze", "dismiss"]]]);
  });

  test("are requested again if Android has not listed the notification yet", async () => {
    redirectActions.mockResolvedValueOnce(false);
    await presenter.present([school]);
    expect(redirectActions).toHaveBeenCalledTimes(2);
  });

  test("cannot prevent a ring from showing", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
    redirectActions.mockRejectedValueOnce(new Error("SecurityException"));
    await presenter.present([school, tea]);
    expect(titles()).toEqual(["School", "Tea"]);
    warn.mockRestore();
  });
});

test("a ring still shows when Android refuses the service", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  nativeNotifee.displayNotification.mockRejectedValueOnce(new Error("ForegroundServiceStartNotAllowedException"));
  await presenter.present([school]);
  expect(service.notification).toBeNull();
  expect(titles()).toEqual(["School"]);
  expect(warn).toHaveBeenCalledWith("foregroundService", expect.any(Error));
  warn.mockRestore();
});

test("the ring of a process that died is cleared", async () => {
  await presenter.present([school]);
  const [left] = rings();
  await presenter.present([]);
  displayed.set(left.id, left);
  await presenter.present([]);
  expect(rings()).toEqual([]);
});

test("the alarm volume is not set until the service is in the foreground", async () => {
  const startService = nativeNotifee.displayNotification.getMockImplementation();
  nativeNotifee.displayNotification.mockResolvedValueOnce(undefined);
  const presenting = presenter.present([school]);
  const starting = services.sound.play(school.sound, { volume: 70, gain: 1, loop: true, onEnd() {} });
  await idle();
  await idle();
  expect(native.RingingAndroid.takeAlarmStream).not.toHaveBeenCalled();

  const [serviceNotification] = nativeNotifee.displayNotification.mock.calls[0];
  await startService(serviceNotification);
  await idle();
  expect(native.RingingAndroid.takeAlarmStream).toHaveBeenCalledWith(70);

  await presenting;
  (await starting).stop();
});
