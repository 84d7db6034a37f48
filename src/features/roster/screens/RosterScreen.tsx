import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { SectionedList } from "../../../components/SectionedList";
import { alarmsOf } from "../../../core/sync/view";
import { useSelector } from "../../../hooks/useSelector";
import type { ScreenProps } from "../../../models/routes";
import { spacing } from "../../../theme/spacing";
import { AlarmGone } from "../../alarms/components/AlarmGone";
import { AlarmSummary } from "../../alarms/components/AlarmSummary";
import { useWording } from "../../alarms/hooks/useWording";
import { describeAlarm } from "../../alarms/services/wording";
import { RefreshButton } from "../components/RefreshButton";
import { RosterRow } from "../components/RosterRow";
import { RosterSummary } from "../components/RosterSummary";
import { ViewSelector } from "../components/ViewSelector";
import { useRoster } from "../hooks/useRoster";
import type { RosterView } from "../services/roster";

export function RosterScreen({ route }: ScreenProps<"Roster">) {
  const { alarmId } = route.params;
  const wording = useWording();
  const roster = useRoster(alarmId);
  const alarm = useSelector((state) => alarmsOf(state)[alarmId]);
  const groupName = useSelector(
    ({ groups }) => groups[alarm?.groupId ?? ""]?.group.name ?? null,
  );
  const profileId = useSelector(({ profile }) => profile?.id);
  const [selectedView, setSelectedView] = useState<RosterView>();
  const { t } = wording;
  if (!roster || !alarm) return <AlarmGone title={t("roster.title")} />;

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
    <Screen
      title={t("roster.title")}
      actions={<RefreshButton />}
      scroll={false}
      testID="roster-screen"
    >
      <SectionedList
        tabIndex={0}
        sections={[{ key: view, note: t(`roster.note.${view}`), rows }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <View style={styles.alarm}>
              <AlarmSummary
                description={describeAlarm(wording, alarm)}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  alarm: { gap: spacing.xs, marginHorizontal: spacing.xs },
});
