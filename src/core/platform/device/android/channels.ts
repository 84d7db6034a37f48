import notifee, { AndroidImportance } from "@notifee/react-native";

import type { NotificationCategory } from "../../notifications";
import type { OsContext } from "../phoneOs";

export type ChannelId =
  | NotificationCategory
  | "ringing"
  | "service"
  | "triggers";

const { NONE, LOW, DEFAULT, HIGH } = AndroidImportance;
const silent = { vibration: false, badge: false };
const audible = { importance: DEFAULT, sound: "default" };

const channels = [
  // A channel's sound would follow silent mode, so the app plays its own.
  { id: "ringing", importance: HIGH, ...silent },
  { id: "running", importance: LOW, ...silent },
  { id: "upcoming", importance: LOW, ...silent },
  { id: "service", importance: LOW, ...silent },
  // Notifee posts a notification for every trigger. Android drops those of a channel that is off.
  { id: "triggers", importance: NONE, ...silent },
  { id: "missed", ...audible },
  { id: "sharedAlarms", ...audible },
  { id: "countdowns", ...audible },
  { id: "activity", ...audible },
] as const;

/** Returns a function that resolves once the channels exist, named in the phone's current language. */
export function createChannels({ translator }: OsContext): () => Promise<void> {
  let createdRingingName = "";
  return async () => {
    const t = translator();
    // This runs before every trigger and notification, so one name is enough to detect a new language.
    const ringingName = t("device.channels.ringing");
    if (ringingName === createdRingingName) return;
    await notifee.createChannels(
      channels.map((channel) => ({ ...channel, name: t(`device.channels.${channel.id}`) })),
    );
    createdRingingName = ringingName;
  };
}
