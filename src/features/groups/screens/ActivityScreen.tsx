import { type ActivityEvent, limits } from "@social-clock/contract";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { FailureText } from "../../../components/FailureText";
import { PullToRefresh } from "../../../components/PullToRefresh";
import { QuietText } from "../../../components/QuietText";
import { RefreshButton } from "../../../components/RefreshButton";
import { SectionedList } from "../../../components/SectionedList";
import { memoise } from "../../../core/storage/selector";
import type { Format } from "../../../core/time/format";
import { localTime } from "../../../core/time/zones";
import type { ScreenProps } from "../../../models/routes";
import { spacing } from "../../../theme/spacing";
import { useFormatContext } from "../../alarms/hooks/useFormatContext";
import { describeDate } from "../../alarms/services/alarmText";
import { ActivityRow } from "../components/ActivityRow";
import { GroupScreen } from "../components/GroupScreen";
import { useActivity } from "../hooks/useActivity";

// An unchanged element lets the list skip its mounted rows when a page is appended.
const renderRow = memoise((event: ActivityEvent, when: string) => (
  <ActivityRow key={event.id} event={event} when={when} />
));

function buildRowsByDate(
  events: ActivityEvent[],
  zone: string,
  format: Format,
) {
  const rowsByDate = new Map<string, ReactElement[]>();
  // An answer given offline arrives late, and belongs at the time of its tap.
  for (const event of [...events].sort((a, b) => b.at - a.at)) {
    const time = localTime(event.at, zone);
    const rows = rowsByDate.get(time.date) ?? [];
    rows.push(renderRow(event, format.time(time)));
    rowsByDate.set(time.date, rows);
  }
  return rowsByDate;
}

function Feed({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const formatContext = useFormatContext();
  const { events, hasMore, busy, failure, loadOlderPage } =
    useActivity(groupId);

  const { zone, format } = formatContext;
  const rowsByDate = useMemo(
    () => buildRowsByDate(events, zone, format),
    [events, zone, format],
  );
  const sections = [...rowsByDate].map(([date, rows]) => ({
    key: date,
    title: describeDate(formatContext, date),
    rows,
  }));

  const footer = (
    <View style={styles.footer}>
      <FailureText>{failure}</FailureText>
      {!hasMore ? (
        <QuietText>{t("groups.activity.end", limits)}</QuietText>
      ) : (
        <Button
          label={t(failure ? "common.retry" : "groups.activity.older")}
          busy={busy}
          onPress={loadOlderPage}
          testID="activity-older"
        />
      )}
    </View>
  );

  return (
    <SectionedList
      refreshControl={<PullToRefresh />}
      tabIndex={0}
      sections={sections}
      onEndReached={failure ? undefined : loadOlderPage}
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title={t("groups.activity.emptyTitle")}
          body={t("groups.activity.emptyBody")}
        />
      }
      ListFooterComponent={events.length > 0 ? footer : null}
      testID="feed"
    />
  );
}

export function ActivityScreen({ route }: ScreenProps<"Activity">) {
  const { t } = useTranslation();
  return (
    <GroupScreen
      groupId={route.params.groupId}
      title={t("groups.activity.title")}
      actions={<RefreshButton />}
      testID="activity"
    >
      {({ id }) => <Feed groupId={id} />}
    </GroupScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.lg },
});
