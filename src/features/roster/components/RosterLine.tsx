import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Pressable } from "react-native-gesture-handler";
import { Icon, Text } from "react-native-paper";

import { spacing, touchSize } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useRoster } from "../hooks/useRoster";
import { groupByStatus, isConfirmed } from "../services/entry";
import {
  formatRosterSummary,
  formatStatusNames,
} from "../services/formatRoster";
import { MemberStack } from "./MemberStack";
import { StatusLabel } from "./StatusLabel";

/** The footer of a shared alarm's card. It counts who is armed or up, names the other members, and opens the roster. */
export function RosterLine({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const roster = useRoster(alarmId);
  const entries = roster?.[roster.defaultView] ?? [];
  if (!roster || entries.length === 0) return null;

  const confirmedMembers = entries
    .filter(isConfirmed)
    .map(({ member }) => member);
  const unconfirmedGroups = groupByStatus(
    entries.filter((entry) => !isConfirmed(entry)),
  );
  const summary = formatRosterSummary(t, entries, roster.defaultView);
  const color = entries.every(isConfirmed) ? colors.good : colors.onSurface;
  return (
    <Pressable
      role="button"
      accessibilityHint={t("roster.open")}
      onPress={() => navigation.navigate("Roster", { alarmId })}
      style={({ pressed }) =>
        pressed && { backgroundColor: colors.surfaceVariant }
      }
      testID="roster-line"
    >
      <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
        <View style={styles.line}>
          <Text variant="labelLarge" style={[styles.summary, { color }]}>
            {summary}
          </Text>
          <MemberStack
            members={confirmedMembers}
            maxCount={5}
            size={24}
            backgroundColor={colors.surface}
          />
          <Icon
            source="chevron-right"
            size={20}
            color={colors.onSurfaceVariant}
          />
        </View>
        {unconfirmedGroups.map((group) => (
          <StatusLabel
            key={group.status}
            status={group.status}
            text={formatStatusNames(t, group.status, group.entries)}
          />
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: touchSize,
    justifyContent: "center",
    gap: spacing.xs,
    marginHorizontal: spacing.base,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  summary: { flex: 1 },
});
