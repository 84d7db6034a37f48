import notifee, { type Notification, TriggerType } from "@notifee/react-native";

import type { NotificationButton } from "../../notifications";
import type { NotificationContent } from "./notificationContent";
import { hasNotificationPermission } from "./permissions";

export interface NotificationCenter {
  displayNotification(content: NotificationContent): Promise<void>;
  scheduleNotification(content: NotificationContent, at: number): Promise<void>;
}

/** iOS takes a notification's buttons from a registered category. Returns the category's id. */
async function registerCategory(buttons: NotificationButton[]) {
  const categoryId = buttons.map(({ id, title }) => `${id}:${title}`).join();
  const categories = await notifee.getNotificationCategories();
  if (categories.some(({ id }) => id === categoryId)) return categoryId;

  // The call replaces all categories, and pending notifications still refer to the existing ones.
  await notifee.setNotificationCategories([
    ...categories.map((category) => ({
      id: category.id,
      actions: (category.actions ?? []).map(({ id, title }) => ({ id, title })),
    })),
    { id: categoryId, actions: buttons },
  ]);
  return categoryId;
}

/** iOS can reject a request for lack of permission. The core reschedules every entry once it is granted. */
async function rethrowIfPermitted(error: unknown) {
  if (await hasNotificationPermission()) throw error;
}

export function createNotificationCenter(): NotificationCenter {
  let lastRegistration = Promise.resolve("");

  async function attachCategory({
    notification,
    buttons,
  }: NotificationContent): Promise<Notification> {
    if (buttons.length === 0) return notification;
    // Registration is a read-modify-write, so the calls are serialized.
    const registerButtons = () => registerCategory(buttons);
    lastRegistration = lastRegistration.then(registerButtons, registerButtons);
    const categoryId = await lastRegistration;
    return { ...notification, ios: { ...notification.ios, categoryId } };
  }

  return {
    async displayNotification(content) {
      await notifee
        .displayNotification(await attachCategory(content))
        .catch(rethrowIfPermitted);
    },
    async scheduleNotification(content, at) {
      await notifee
        .createTriggerNotification(await attachCategory(content), {
          type: TriggerType.TIMESTAMP,
          // Notifee truncates to seconds, which would deliver the notification before `at`.
          timestamp: Math.ceil(at / 1000) * 1000,
        })
        .catch(rethrowIfPermitted);
    },
  };
}
