import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from "@notifee/react-native";
import { Linking } from "react-native";

import NativeRestrictions from "../../native/NativeAndroidRestrictions";
import type { PermissionService } from "../../services";
import type { ChannelId } from "./channels";

const settingsPages = {
  notifications: () => notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  fullScreen: () => NativeRestrictions.openFullScreenSettings(),
  background: () => Linking.openSettings(),
};

export function createPermissions(): PermissionService {
  return {
    async check() {
      const [settings, ringsBlocked, fullScreen, restricted] =
        await Promise.all([
          notifee.getNotificationSettings(),
          notifee.isChannelBlocked("ringing" satisfies ChannelId),
          NativeRestrictions.canUseFullScreen(),
          NativeRestrictions.isBackgroundRestricted(),
        ]);
      return {
        notifications:
          settings.authorizationStatus === AuthorizationStatus.AUTHORIZED &&
          !ringsBlocked,
        exactAlarms:
          settings.android.alarm !== AndroidNotificationSetting.DISABLED,
        fullScreen,
        background: !restricted,
      };
    },
    async request() {
      // Android asks only about notifications. The rest are granted at install, or in Settings.
      await notifee.requestPermission();
    },
    openSettings: (permission) => settingsPages[permission](),
  };
}
