import notifee from "@notifee/react-native";
import { Linking } from "react-native";

import type { Links } from "../services";
import { unpackData } from "./notifee/notificationData";

/** Links come from other apps, and through `open` from a tap on one of our notifications. */
export function createLinks(
  getLaunchLink = () => Linking.getInitialURL(),
): Links & { open(link: string): void } {
  const handlers = new Set<(link: string) => void>();
  let pendingLink: string | null = null;

  async function getNotificationLink() {
    const launch = await notifee.getInitialNotification();
    return launch?.pressAction?.id === "default"
      ? unpackData(launch.notification).link
      : undefined;
  }

  return {
    open(link) {
      if (handlers.size === 0) pendingLink = link;
      handlers.forEach((handler) => handler(link));
    },
    async initial() {
      const link =
        (await getLaunchLink()) ?? (await getNotificationLink()) ?? pendingLink;
      pendingLink = null;
      return link;
    },
    listen(handler) {
      const subscription = Linking.addEventListener("url", ({ url }) =>
        handler(url),
      );
      handlers.add(handler);
      return () => {
        subscription.remove();
        handlers.delete(handler);
      };
    },
  };
}
