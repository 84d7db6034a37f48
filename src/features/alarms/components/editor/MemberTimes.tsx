import type { AlarmFields } from "@social-clock/contract";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { MemberAvatar } from "../../../../components/MemberAvatar";
import { QuietText } from "../../../../components/QuietText";
import { Section } from "../../../../components/Section";
import { useSelector } from "../../../../hooks/useSelector";
import { spacing } from "../../../../theme/spacing";
import { formatZoneLabel } from "../../../worldClock/services/formatZoneLabel";
import { useFormatContext } from "../../hooks/useFormatContext";
import { selectMembers } from "../../services/members";
import { getMemberTimes } from "../../services/memberTimes";
import { StatusLine } from "../StatusLine";

interface MemberTimesProps {
  alarm: AlarmFields;
  groupId: string;
}

/** The alarm's next ring in each member's local time, grouped by zone. */
export function MemberTimes({ alarm, groupId }: MemberTimesProps) {
  const { t, format, now } = useFormatContext();
  const groupMembers = useSelector((state) => selectMembers(state, groupId));
  const memberTimes = getMemberTimes(alarm, groupMembers, now);
  if (memberTimes.length === 0) return null;

  return (
    <Section title={t("alarms.memberTimes.title")}>
      <View style={styles.list}>
        {memberTimes.map(({ zone, members, next, isAtNight, shiftedRing }) => (
          <View key={zone} accessible style={styles.zone} testID="member-time">
            <Text variant="titleMedium">{`${format.weekday(next.weekday)} ${format.time(next)} · ${formatZoneLabel(zone)}`}</Text>
            {isAtNight && (
              <StatusLine
                icon="weather-night"
                tone="warning"
                text={t("alarms.memberTimes.night")}
              />
            )}
            {shiftedRing && (
              <StatusLine
                icon="clock-alert-outline"
                tone="warning"
                text={t("alarms.memberTimes.clockChange", {
                  time: format.time(shiftedRing),
                  date: format.date(shiftedRing.date),
                })}
              />
            )}
            <View style={styles.members}>
              {members.map((member) => (
                <View key={member.id} style={styles.member}>
                  <MemberAvatar member={member} size={20} />
                  <QuietText style={styles.name}>
                    {member.displayName}
                  </QuietText>
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.base, padding: spacing.base },
  zone: { gap: spacing.xs },
  members: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  member: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
