import {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from "@notifee/react-native";
import escapeHtml from "escape-html";

import type { LocalNotification } from "../../notifications";
import type { Alert } from "../../scheduler";
import { type Carried, packData } from "../notifee/notificationData";
import type { ChannelId } from "./channels";

type Content = Pick<LocalNotification, "id" | "title" | "body" | "buttons"> &
  Carried;

export const ringIdPrefix = "android-ring:";

const openRingingScreen = {
  id: "ringing",
  launchActivity: "app.socialclock.ringing.RingingActivity",
};

/** Notifee reads every text as HTML. */
const asHtml = (text: string) => escapeHtml(text).replace(/\n/g, "<br>");

export function onChannel(
  channelId: ChannelId,
  { id, title, body, buttons = [], link, target, entry }: Content,
  android: NotificationAndroid,
): Notification {
  return {
    id,
    title: asHtml(title),
    body: asHtml(body),
    data: packData({ link, target, entry }),
    android: {
      channelId,
      smallIcon: "ic_notification",
      color: "#FF8A3D",
      onlyAlertOnce: true,
      pressAction: { id: "default" },
      actions: buttons.map((button) => ({
        title: asHtml(button.title),
        pressAction: { id: button.id },
      })),
      ...android,
    },
  };
}

export function localContent(
  notification: LocalNotification & Carried,
): Notification {
  const { category, body, ongoing = false, ticker } = notification;
  return onChannel(category, notification, {
    ongoing,
    autoCancel: !ongoing,
    showTimestamp: !ongoing,
    ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) } }),
    ...(ticker && {
      showTimestamp: true,
      showChronometer: true,
      chronometerDirection: ticker.direction,
      timestamp: ticker.at,
    }),
  });
}

export function ringContent(alert: Alert): Notification {
  return onChannel(
    "ringing",
    { ...alert, id: ringIdPrefix + alert.target },
    {
      tag: alert.target,
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      pressAction: openRingingScreen,
      fullScreenAction: openRingingScreen,
      // Clears it if the process dies while it rings.
      timeoutAfter: alert.timeoutMs + 60_000,
    },
  );
}
