import notifee, { type Event, EventType } from "@notifee/react-native";

import type { SystemEvent } from "../../events";
import type { HandleEvent } from "../phoneOs";
import { unpackData } from "./notificationData";

function toSystemEvent({ type, detail }: Event): SystemEvent | null {
  const { entry, target } = unpackData(detail.notification);
  if (type === EventType.DELIVERED && entry && entry.kind !== "notification")
    return { type: "fired", entry };
  if (type === EventType.ACTION_PRESS && detail.pressAction) {
    const action = detail.pressAction.id;
    return { type: "action", action, target: target ?? "", entry };
  }
  if (type === EventType.APP_BLOCKED || type === EventType.CHANNEL_BLOCKED)
    return { type: "changed" };
  return null;
}

export function listenToNotifee(
  handle: HandleEvent,
  openLink: (link: string) => void,
): void {
  async function onEvent(event: Event) {
    const { link } = unpackData(event.detail.notification);
    if (event.type === EventType.PRESS && link) openLink(link);
    const systemEvent = toSystemEvent(event);
    if (systemEvent) await handle(systemEvent);
  }
  // Notifee sends each event to just one of these.
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}
