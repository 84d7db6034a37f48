import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { ProfileSection } from "../../profile/components/ProfileSection";
import { SupporterSection } from "../../profile/components/SupporterSection";
import { DisplaySection } from "../components/DisplaySection";
import { LinkRow } from "../components/LinkRow";
import { NotificationSection } from "../components/NotificationSection";
import { RingingSection } from "../components/RingingSection";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.settings")} testID="settings">
      <RingingSection />
      <DisplaySection />
      <NotificationSection />
      <ProfileSection />
      <SupporterSection />
      <Section title={t("settings.about.appName")}>
        <LinkRow
          screen="About"
          icon="information-outline"
          testID="open-about"
        />
        <LinkRow
          screen="Privacy"
          icon="shield-lock-outline"
          testID="open-privacy"
        />
        <LinkRow
          screen="Licences"
          icon="file-document-outline"
          testID="open-licences"
        />
      </Section>
    </Screen>
  );
}
