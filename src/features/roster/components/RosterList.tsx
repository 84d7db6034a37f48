import type { Alarm } from "@social-clock/contract";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { SectionedList } from "../../../components/SectionedList";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { AlarmSummary } from "../../alarms/components/AlarmSummary";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { describeAlarm } from "../../alarms/services/alarmText";
import type { Roster, RosterView } from "../services/roster";
import { RosterRow } from "./RosterRow";
import { RosterSummary } from "./RosterSummary";
import { ViewSelector } from "./ViewSelector";

interface RosterListProps {
  alarm: Alarm;
  roster: Roster;
}

export const RosterList = memo(({ alarm, roster }: RosterListProps) => {
  const formatContext = useFormatContext();
  const groupName = useSelector(
    ({ groups }) => groups[alarm.groupId ?? ""]?.group.name ?? null,
  );
  const profileId = useSelector(({ profile }) => profile?.id);
  const [selectedView, setSelectedView] = useState<RosterView>();
  const { t } = formatContext;

  const hasBothViews = roster.next.length > 0 && roster.last.length > 0;
  const view = hasBothViews && selectedView ? selectedView : roster.defaultView;
  const entries = roster[view];
  const rows = entries.map((entry) => (
    <RosterRow
      key={entry.member.id}
      entry={entry}
      view={view}
      isOwnProfile={entry.member.id === profileId}
    />
  ));

  return (
    <SectionedList
      tabIndex={0}
      sections={[{ key: "members", note: t(`roster.note.${view}`), rows }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.alarm}>
            <AlarmSummary
              description={describeAlarm(formatContext, alarm)}
              label={alarm.label}
              groupName={groupName}
            />
          </View>
          {hasBothViews && (
            <ViewSelector value={view} onChange={setSelectedView} />
          )}
          {entries.length > 0 && (
            <RosterSummary entries={entries} view={view} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="alarm-off"
          title={t("roster.empty.title")}
          body={t("roster.empty.body")}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.base, marginBottom: spacing.base },
  alarm: { gap: spacing.xs, marginHorizontal: spacing.xs },
});
