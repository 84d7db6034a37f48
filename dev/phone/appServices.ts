import type { Services } from "../../src/core/platform/services";
import { createLocalBilling } from "../backend/localBilling";
import {
  keepLocalCopy,
  type OutsideFile,
  type SimulatedFiles,
} from "./fileSystem";
import { copyOf, type Hardware } from "./hardware";
import type { AppProcess } from "./process";

/** The person who holds the phone, for when the OS has something to ask or to hand over. */
export interface Holder {
  pickFile(kind: "audio" | "any"): Promise<OutsideFile | null>;
  share(item: { text: string } | OutsideFile): Promise<void>;
  askForPermissions(): Promise<void>;
  openSettings: Services["permissions"]["openSettings"];
  TimePicker: Services["TimePicker"];
  DatePicker: Services["DatePicker"];
}

const sundayRegions = /-(US|CA|MX|BR|JP|IN|IL)$/;

/** The services that only read and write the phone's data, or ask its holder. */
export function plainServices(
  hardware: Hardware,
  process: AppProcess,
  files: SimulatedFiles,
  holder: Holder,
  randomBytes: (count: number) => Uint8Array,
) {
  const { data, time, wall, changed } = hardware;
  const guard = <Name extends keyof Services>(
    name: Name,
    service: Services[Name],
  ) => process.guard(name, service);

  return {
    clock: {
      now: wall,
      monotonic: () => time.now() - data.bootedAt,
      bootId: () => String(data.boots),
      zone: () => data.zone,
      after(ms, callback) {
        let wanted = true;
        const cancel = time.after(ms, () => {
          withdraw();
          process.run(() => wanted && callback());
        });
        const withdraw = process.onDeath(cancel);
        return () => {
          wanted = false;
          withdraw();
          cancel();
        };
      },
    },
    device: {
      os: data.model === "android" ? "android" : "ios",
      locale: () => data.locale,
      uses24h: () => data.uses24h,
      firstWeekday: () => (sundayRegions.test(data.locale) ? 0 : 1),
      randomBytes,
    },
    storage: guard("storage", {
      readAll: async () => ({ ...data.storage }),
      async write(rows) {
        Object.assign(data.storage, rows);
        changed();
      },
      remove: async (keys) => keys.forEach((key) => delete data.storage[key]),
    }),
    keystore: guard("keystore", {
      read: async () => copyOf(data.keystore),
      async write(credentials) {
        data.keystore = copyOf(credentials);
        changed();
      },
    }),
    notifications: guard("notifications", {
      async show(notification) {
        if (data.permissions.notifications)
          data.notifications[notification.id] = copyOf(notification);
        changed();
      },
      async cancel(id) {
        delete data.notifications[id];
        changed();
      },
      shown: async () => Object.keys(data.notifications),
    }),
    widgets: guard("widgets", {
      async publish(snapshot) {
        data.widgets = copyOf(snapshot);
        changed();
      },
    }),
    permissions: guard("permissions", {
      check: async () => ({ ...data.permissions }),
      request: () => holder.askForPermissions(),
      openSettings: (permission) => holder.openSettings(permission),
    }),
    network: guard("network", { isOnline: async () => !data.airplane }),
    billing: guard("billing", createLocalBilling(data.storeAccount)),
    files: { ...guard("files", files), soundPath: files.soundPath },
    picker: guard("picker", {
      async pick(kind) {
        const file = await holder.pickFile(kind);
        return file && keepLocalCopy(hardware, file);
      },
    }),
    share: guard("share", {
      text: (text) => holder.share({ text }),
      file: async (path) =>
        holder.share({
          name: path.slice(path.lastIndexOf("/") + 1),
          bytes: await files.readBytes(path),
        }),
    }),
    TimePicker: holder.TimePicker,
    DatePicker: holder.DatePicker,
  } satisfies Partial<Services>;
}
