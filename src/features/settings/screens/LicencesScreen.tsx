import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { Dialog } from "../../../components/Dialog";
import { QuietText } from "../../../components/QuietText";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SectionedList } from "../../../components/SectionedList";
import { spacing } from "../../../theme/spacing";
import { getLicenceEntries, type LicenceEntry } from "../services/licences";

const categories = ["assets", "libraries"] as const;

export function LicencesScreen() {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<LicenceEntry | null>(null);
  return (
    <Screen
      title={t("settings.screens.Licences")}
      scroll={false}
      testID="licences"
    >
      <SectionedList
        sections={categories.map((category) => ({
          key: category,
          title: t(`settings.licences.${category}`),
          rows: getLicenceEntries(category).map((entry) => (
            <Row
              key={entry.name}
              title={entry.name}
              description={entry.licenceId}
              onPress={() => setSelected(entry)}
              testID="licence"
            />
          )),
        }))}
      />
      {selected && (
        <Dialog
          title={selected.name}
          holds="list"
          closeLabel={t("common.close")}
          onClose={() => setSelected(null)}
          testID="licence-dialog"
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
            <Text variant="bodyLarge">{selected.notice}</Text>
            <QuietText>{selected.text}</QuietText>
          </ScrollView>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
