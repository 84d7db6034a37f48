import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { version } from "../../../../package.json";
import { QuietText } from "../../../components/QuietText";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { spacing } from "../../../theme/spacing";
import { AppIcon } from "../components/AppIcon";
import { LinkRow } from "../components/LinkRow";

const credits = [
  { name: "cities", icon: "earth" },
  { name: "typeface", icon: "format-font" },
  { name: "translations", icon: "translate" },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.screens.About")} testID="about">
      <View style={styles.header}>
        <AppIcon />
        <Text variant="headlineMedium" style={styles.centered}>
          {t("settings.about.appName")}
        </Text>
        <QuietText testID="app-version">
          {t("settings.about.version", { version })}
        </QuietText>
        <Text variant="bodyLarge" style={styles.centered}>
          {t("settings.about.description")}
        </Text>
      </View>
      <Section title={t("settings.about.credits")}>
        {credits.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`settings.about.${name}.title`)}
            description={t(`settings.about.${name}.description`)}
          />
        ))}
        <LinkRow
          screen="Licences"
          icon="file-document-outline"
          testID="about-licences"
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm, padding: spacing.base },
  centered: { textAlign: "center" },
});
