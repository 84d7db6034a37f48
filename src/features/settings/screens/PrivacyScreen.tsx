import { limits } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { Callout } from "../../../components/Callout";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { spacing } from "../../../theme/spacing";

// docs/privacy.md states the same facts and must change with these texts.
const topics = [
  "phone",
  "server",
  "groups",
  "purchase",
  "crashes",
  "deletion",
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("settings.screens.Privacy")}
      scroll={false}
      testID="privacy"
    >
      {/* The content has no controls, so the scroll view itself takes keyboard focus. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Callout
          icon="shield-lock-outline"
          title={t("settings.privacy.summary.title")}
          body={t("settings.privacy.summary.body")}
        />
        {topics.map((topic) => (
          <Section key={topic} title={t(`settings.privacy.${topic}.title`)}>
            <Text variant="bodyLarge" style={styles.paragraph}>
              {t(`settings.privacy.${topic}.body`, {
                days: limits.historyDays,
              })}
            </Text>
          </Section>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.base, padding: spacing.base, paddingTop: spacing.sm },
  paragraph: { padding: spacing.base },
});
