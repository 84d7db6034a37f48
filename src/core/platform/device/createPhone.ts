import { createI18n } from "../../i18n/createI18n";
import type { Services } from "../services";
import { listenToAppState } from "./appState";
import { listenToBackgroundFetch } from "./backgroundFetch";
import { createClock } from "./clock";
import { createCrashReports } from "./crashReports";
import { createDevice } from "./device";
import { createFiles } from "./files";
import { createKeystore } from "./keystore";
import { createLinks } from "./links";
import { createNetwork, listenToNetwork } from "./network";
import { listenToNotifee } from "./notifee/notifeeEvents";
import type { HandleEvent, OsContext, PhoneOs } from "./phoneOs";
import { createPicker } from "./picker";
import { DatePicker, TimePicker } from "./pickers";
import { createShare } from "./share";
import { createStorage } from "./storage";

interface Phone {
  services: Omit<Services, "backend" | "push" | "billing">;
  /** Call it as the bundle loads: a headless task must be registered before the OS starts it. */
  listen(handle: HandleEvent): void;
}

export function createPhone(createOs: (context: OsContext) => PhoneOs): Phone {
  const crashReports = createCrashReports();
  const device = createDevice();
  const i18n = createI18n(device.locale());
  const os = createOs({
    crashReports,
    translator: () => i18n.getFixedT(device.locale()),
  });
  const links = createLinks(os.getLaunchLink);

  return {
    services: {
      ...os.services,
      clock: createClock(),
      device,
      keystore: createKeystore(),
      storage: createStorage(),
      files: createFiles(),
      picker: createPicker(),
      share: createShare(),
      network: createNetwork(),
      crashReports,
      links,
      TimePicker,
      DatePicker,
    },
    listen(handleInCore) {
      const handle = os.stayingAwake?.(handleInCore) ?? handleInCore;
      os.listen(handle);
      listenToNotifee(handle, links.open);
      listenToAppState(handle);
      listenToNetwork(handle);
      listenToBackgroundFetch(handle, crashReports);
    },
  };
}
