import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Section } from "../../../components/Section";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { groupByStatus, type RosterEntry } from "../services/entry";
import { formatRosterSummary } from "../services/formatRoster";
import type { RosterView } from "../services/roster";
import { StatusLabel } from "./StatusLabel";
import { statusStyles } from "./statusStyles";

interface RosterSummaryProps {
  entries: RosterEntry[];
  view: RosterView;
}

/** The member count per status, as a stacked bar with a legend. */
export function RosterSummary({ entries, view }: RosterSummaryProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const segments = groupByStatus(entries).map((group) => ({
    status: group.status,
    memberCount: group.entries.length,
  }));

  return (
    <Section>
      <View style={styles.content}>
        <Text role="heading" variant="titleLarge" testID="roster-summary">
          {formatRosterSummary(t, entries, view)}
        </Text>
        <View style={styles.bar}>
          {segments.map(({ status, memberCount }) => (
            <View
              key={status}
              style={[
                styles.segment,
                {
                  flex: memberCount,
                  backgroundColor: colors[statusStyles[status].color],
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.legend} testID="roster-legend">
          {segments.map(({ status, memberCount }) => (
            <StatusLabel
              key={status}
              status={status}
              text={t("roster.statusCount", {
                status: t(`roster.status.${status}`),
                total: memberCount,
              })}
            />
          ))}
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.base },
  bar: { flexDirection: "row", gap: 2 },
  segment: { minWidth: 8, height: 8, borderRadius: radius.pill },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.base,
    rowGap: spacing.xs,
  },
});
