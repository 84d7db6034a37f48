import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { ClockTime } from "../../../components/ClockTime";
import { QuietText } from "../../../components/QuietText";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import type { AlarmDescription } from "../services/alarmText";
import { GroupBadge } from "./GroupBadge";
import { StatusLine } from "./StatusLine";

interface AlarmSummaryProps {
  description: AlarmDescription;
  label: string;
  groupName: string | null;
  dimmed?: boolean;
}

/** An alarm's time, label, days and group. */
export function AlarmSummary({
  description,
  label,
  groupName,
  dimmed,
}: AlarmSummaryProps) {
  const colors = useColors();
  const color = dimmed ? colors.onSurfaceVariant : colors.onSurface;
  const repeatText = <QuietText>{description.repeat}</QuietText>;
  return (
    <>
      <View style={styles.time}>
        {description.day && (
          <Text variant="titleLarge" style={{ color }}>
            {`${description.day} `}
          </Text>
        )}
        <ClockTime
          time={description.time}
          size={44}
          color={color}
          weight={dimmed ? "light" : "medium"}
          testID="alarm-time"
        />
      </View>
      {label ? (
        <Text variant="titleMedium" style={{ color }}>
          {label}
        </Text>
      ) : null}
      {groupName ? (
        <View style={styles.details}>
          {repeatText}
          <GroupBadge name={groupName} />
        </View>
      ) : (
        repeatText
      )}
      {description.nextRing && (
        <StatusLine icon="calendar-sync-outline" text={description.nextRing} />
      )}
      {description.origin && (
        <StatusLine icon="earth" text={description.origin} />
      )}
    </>
  );
}

/** For the view that contains an `AlarmSummary`, and the `Switch` that overlays it. */
export const alarmSummaryStyles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
  switch: { position: "absolute", top: spacing.base, right: spacing.sm },
});

const styles = StyleSheet.create({
  // `marginRight` leaves room for `alarmSummaryStyles.switch`.
  time: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    marginRight: 60,
    marginBottom: -spacing.xs,
  },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
