import isEqual from "fast-deep-equal";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { MemberAvatar } from "../../../components/MemberAvatar";
import { QuietText } from "../../../components/QuietText";
import { spacing } from "../../../theme/spacing";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import type { RosterEntry } from "../services/entry";
import { formatEntryDetails } from "../services/formatRoster";
import type { RosterView } from "../services/roster";
import { StatusLabel } from "./StatusLabel";

interface RosterRowProps {
  entry: RosterEntry;
  view: RosterView;
  isOwnProfile: boolean;
}

// Each response rebuilds every `entry`, so the props are compared by value.
export const RosterRow = memo(
  ({ entry, view, isOwnProfile }: RosterRowProps) => {
    const formatContext = useFormatContext();
    const { t } = formatContext;
    const { member, status } = entry;
    const name = member.displayName;
    const details = formatEntryDetails(formatContext, entry, view);
    return (
      <View accessible style={styles.row} testID="roster-member">
        <MemberAvatar member={member} />
        <View style={styles.text}>
          <View style={styles.header}>
            <Text variant="bodyLarge" style={styles.name}>
              {isOwnProfile ? t("roster.ownName", { name }) : name}
            </Text>
            <StatusLabel status={status} text={t(`roster.status.${status}`)} />
          </View>
          {details ? <QuietText>{details}</QuietText> : null}
        </View>
      </View>
    );
  },
  isEqual,
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  name: { maxWidth: "100%" },
});
