import type { RouteInput } from "@social-clock/contract";

import type { PhoneData, PhoneModel } from "../phone/hardware";
import { createPhone } from "../phone/phone";
import { createScriptedHolder } from "../phone/scriptedHolder";
import type { Environment } from "./environment";
import { createFaultInjector } from "./faultInjector";
import { createNetwork } from "./network";
import type { TraceEvent } from "./oracle/trace";
import { createRandom } from "./random";
import {
  createRecorder,
  listOsTargets,
  listReportedAlarmIds,
} from "./recorder";

export interface PhoneSetup {
  model: PhoneModel;
  zone: string;
  cap: number;
  /** Seeds the phone's ids, its network and its user's answers. */
  seed: number;
}

export type Participant = ReturnType<typeof createParticipant>;

const randomStreamsPerPhone = 4;

function isPermittedToRing({ model, permissions }: PhoneData): boolean {
  const { notifications, exactAlarms, background } = permissions;
  if (model === "android") return notifications && exactAlarms && background;
  return notifications || (model === "ios" && exactAlarms);
}

/** AlarmKit is permitted, but the entries predate that and need the notification permission. */
function holdsBlockedNotifications(data: PhoneData): boolean {
  return (
    isPermittedToRing(data) &&
    !data.permissions.notifications &&
    Object.values(data.entries).some((slot) => slot.isNotification)
  );
}

/** A simulated phone with its network link, fault injector and trace recorder. */
export function createParticipant(
  environment: Environment,
  { model, zone, cap, seed }: PhoneSetup,
  index: number,
) {
  const { time } = environment;
  const createStream = (offset: number) =>
    createRandom(seed, 1 + index * randomStreamsPerPhone + offset);
  const recorder = createRecorder(time);
  const holder = createScriptedHolder();

  const network = createNetwork(
    environment,
    createStream(0),
    (route, input): void => {
      if (route !== "putReport") return;
      const alarmIds = listReportedAlarmIds(
        phone.core,
        input as RouteInput<"putReport">,
      );
      recorder.recordEvent({
        type: "armedReport",
        alarmIds,
        osTargets: listOsTargets(phone),
      });
    },
  );
  const phone = createPhone({
    name: `phone ${index} (${model})`,
    time,
    data: { model, zone },
    cap,
    holder,
    connect: network.connect,
    randomBytes: createStream(1).nextBytes,
    start: recorder.startObservedApp,
  });
  const injector = createFaultInjector(
    environment,
    phone,
    recorder,
    createStream(2),
  );
  const userRandom = createStream(3);
  let cancelClose: (() => void) | undefined;

  /** Runs `change`, and records the device state that results. */
  function changeDevice(change: () => void) {
    // The app reacts within `change`, and those events belong after the device's.
    const eventIndex = recorder.events.length;
    change();
    const { data } = phone;
    const device = {
      isPowered: data.power !== "off",
      isPermitted: isPermittedToRing(data),
      isNetworkHealthy: !data.airplane && !network.isDegraded,
      clockOffsetMs: data.clockLead,
    };
    const events: TraceEvent[] = [{ type: "device", device, at: time.now() }];
    if (holdsBlockedNotifications(data))
      events.push({ type: "disarm", at: time.now() });
    recorder.events.splice(eventIndex, 0, ...events);
  }

  /** Brings the app to the foreground, and leaves it after `durationMs`. */
  function openApp(durationMs: number) {
    cancelClose?.();
    if (!phone.app.foreground) phone.open();
    cancelClose = time.after(durationMs, phone.leave);
  }

  return {
    phone,
    cap,
    holder,
    network,
    recorder,
    injector,
    userRandom,
    changeDevice,
    openApp,
  };
}
