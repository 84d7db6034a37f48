import notifee, { AuthorizationStatus } from "@notifee/react-native";
import { Linking } from "react-native";

import { allGranted } from "../../../../models/Permissions";
import NativeAlarmKit from "../../native/NativeIosAlarmKit";
import type { PermissionService } from "../../services";

async function getNotificationStatus(): Promise<AuthorizationStatus> {
  return (await notifee.getNotificationSettings()).authorizationStatus;
}

/** Provisional authorization does not count, because it delivers without sound. */
export async function hasNotificationPermission(): Promise<boolean> {
  return (await getNotificationStatus()) === AuthorizationStatus.AUTHORIZED;
}

async function requestPermissions() {
  await notifee.requestPermission({ alert: true, sound: true, badge: false });
  if ((await NativeAlarmKit.getAuthorization()) === "notDetermined")
    await NativeAlarmKit.requestAuthorization();
}

export function createPermissions(): PermissionService {
  return {
    async check() {
      const [notifications, alarmKit] = await Promise.all([
        hasNotificationPermission(),
        NativeAlarmKit.getAuthorization(),
      ]);
      return {
        ...allGranted,
        notifications,
        exactAlarms: alarmKit === "authorized" || alarmKit === "unavailable",
      };
    },
    request: requestPermissions,
    async openSettings(permission) {
      // Settings has no switch for a permission that the app has never requested.
      const isUndetermined =
        permission === "exactAlarms"
          ? (await NativeAlarmKit.getAuthorization()) === "notDetermined"
          : (await getNotificationStatus()) ===
            AuthorizationStatus.NOT_DETERMINED;
      if (isUndetermined) await requestPermissions();
      else await Linking.openSettings();
    },
  };
}
