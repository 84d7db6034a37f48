import type { Core } from "../../src/core/core";
import type { SystemEvent } from "../../src/core/platform/events";
import type { Permissions } from "../../src/models/Permissions";
import { createAlarmService } from "./alarmService";
import { createAppHost, type HostOptions } from "./appHost";
import { type Hardware, newPhoneData, type PhoneData } from "./hardware";
import { createNativeRinger } from "./nativeRinger";
import { type AudioOutput, createSpeaker } from "./speaker";
import type { WorldTime } from "./worldTime";

export interface PhoneOptions extends HostOptions {
  name: string;
  time: WorldTime;
  data?: Partial<PhoneData>;
  /** How many entries the OS holds. */
  cap?: number;
  audio?: AudioOutput;
}

export type Phone = ReturnType<typeof createPhone>;

/** A phone with the app installed and closed. It serves the browser, the tests and the simulation. */
export function createPhone(options: PhoneOptions) {
  const { name, time } = options;
  const data = { ...newPhoneData(name, time.now()), ...options.data };
  const watchers = new Set<() => void>();
  const hardware: Hardware = {
    data,
    time,
    wall: () => time.now() + data.clockLead,
    rings: [],
    changed: () => watchers.forEach((watcher) => watcher()),
  };

  function send(event: SystemEvent): void {
    os.review();
    app.send(event);
  }

  const speaker = createSpeaker(hardware, options.audio);
  const ringer = createNativeRinger(hardware, speaker, send);
  const app = createAppHost(hardware, speaker, () => os.scheduler, options);
  const os: ReturnType<typeof createAlarmService> = createAlarmService(
    hardware,
    {
      ringer,
      cap: options.cap,
      canRunApp: app.canRun,
      isForeground: () => app.foreground,
      send: app.send,
    },
  );
  os.review();

  /** Android has a broadcast for some changes. Otherwise only an app that is awake hears of them. */
  function announce(broadcast: boolean) {
    os.review();
    if (app.isAwake() || (broadcast && data.model === "android"))
      app.send({ type: "changed" });
  }

  function powerOff() {
    data.power = "off";
    data.notifications = {};
    app.kill();
    os.cutPower();
  }

  function unlock() {
    data.power = "on";
    os.setArmed(data.permissions.exactAlarms);
    if (data.model === "android") send({ type: "boot" });
  }

  function powerOn({ locked = false } = {}) {
    Object.assign(data, {
      power: "locked",
      bootedAt: time.now(),
      boots: data.boots + 1,
    });
    if (locked) os.setArmed(data.permissions.exactAlarms);
    else unlock();
  }

  function forceStop() {
    app.kill();
    os.setArmed(false);
  }

  const alerts = () => [...app.alerts(), ...ringer.alerts()];

  return {
    name,
    data,
    app,
    os,
    speaker,
    rings: hardware.rings,
    wall: hardware.wall,
    /** The rings that can be answered now. */
    alerts,
    sounding: () => speaker.heard.filter(({ until }) => until === null),
    /** What the OS will act on, soonest first. */
    armed: () =>
      Object.values(data.entries)
        .filter(({ armed, sounded }) => armed && !sounded)
        .map(({ entry }) => entry)
        .sort((a, b) => a.at - b.at),
    get core(): Core {
      const core = app.core();
      if (!core) throw new Error(`The app is not running on ${name}`);
      return core;
    },
    watch(watcher: () => void) {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },

    open: app.open,
    /** The Home button: the process stays, frozen. */
    leave: app.leave,
    kill: app.kill,
    forceStop,
    send,
    powerOff,
    powerOn,
    unlock,
    reboot(state: { locked?: boolean } = {}) {
      powerOff();
      powerOn(state);
    },
    updateApp() {
      forceStop();
      if (data.model === "android") send({ type: "update" });
    },

    /** Presses a button on a ring or a notification: the first that has it, unless a target is named. */
    press(action: string, target?: string) {
      const shown = [...alerts(), ...Object.values(data.notifications)].find(
        (item) =>
          (target ?? item.target) === item.target &&
          item.buttons?.some(({ id }) => id === action),
      );
      if (!shown)
        throw new Error(`Nothing on ${name} has a "${action}" button`);
      if (!ringer.press(action, shown.target ?? ""))
        send({ type: "action", action, target: shown.target ?? "" });
    },
    setZone(zone: string) {
      data.zone = zone;
      announce(true);
    },
    setLocale(locale: string) {
      data.locale = locale;
      announce(true);
    },
    /** Sets the phone's clock forward, or back for a negative number. */
    moveClock(ms: number) {
      data.clockLead += ms;
      announce(true);
    },
    setAirplane(airplane: boolean) {
      data.airplane = airplane;
      announce(false);
      app.reconnect();
    },
    setPermission(permission: keyof Permissions, granted: boolean) {
      data.permissions = { ...data.permissions, [permission]: granted };
      if (!granted && data.model === "android" && permission !== "fullScreen")
        app.kill();
      if (permission === "exactAlarms") os.setArmed(granted);
      announce(granted && permission === "exactAlarms");
    },
  };
}
