import type { Services } from "./services";

/** The phone's own settings that the app follows. */
export function readPhoneSettings({ clock, device }: Services) {
  return {
    zone: clock.zone(),
    locale: device.locale(),
    phoneUses24h: device.uses24h(),
    firstWeekday: device.firstWeekday(),
  };
}
