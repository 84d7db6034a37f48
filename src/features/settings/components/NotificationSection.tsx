import { useTranslation } from "react-i18next";

import { Section } from "../../../components/Section";
import { useCore } from "../../../hooks/useCore";
import { SettingSwitch } from "./SettingSwitch";

export function NotificationSection() {
  const { t } = useTranslation();
  const { os } = useCore().services.device;
  return (
    <Section
      title={t("settings.sections.notifications")}
      note={t(
        os === "ios"
          ? "settings.ios.notifications"
          : "settings.notificationsNote",
      )}
    >
      <SettingSwitch name="notifyShared" icon="alarm-multiple" />
      <SettingSwitch name="notifyCountdown" icon="timer-sand" />
      <SettingSwitch name="notifyActivity" icon="account-group-outline" />
      {os === "android" && (
        <SettingSwitch name="stayConnected" icon="access-point" />
      )}
    </Section>
  );
}
