import type { ReactElement } from "react";
import { FlatList, type ListRenderItem, StyleSheet, View } from "react-native";

import { ListCell } from "../../../components/ListCell";
import { useSelector } from "../../../hooks/useSelector";
import { floatingClearance, spacing } from "../../../theme/spacing";
import { selectSortedAlarmIds } from "../services/order";
import { AlarmListHeader } from "./AlarmListHeader";
import { AlarmRow } from "./AlarmRow";

const getKey = (alarmId: string) => alarmId;

// Padding separates the rows, because FlatList excludes a container's `gap` from measured item heights.
const renderAlarm: ListRenderItem<string> = ({ item }) => (
  <View style={styles.item}>
    <AlarmRow alarmId={item} />
  </View>
);

// FlatList renders a header component again with each batch of rows, but skips an unchanged element.
const listHeader = <AlarmListHeader />;

/** Subscribes to the order of the alarms, so that a change of order does not render the screen. */
export function AlarmList({ emptyState }: { emptyState: ReactElement | null }) {
  const alarmIds = useSelector(selectSortedAlarmIds);
  return (
    <FlatList
      data={alarmIds}
      keyExtractor={getKey}
      renderItem={renderAlarm}
      CellRendererComponent={ListCell}
      initialNumToRender={7}
      // One row per frame keeps up with a fling, and leaves time for touches.
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.list}
      testID="alarm-list"
    />
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.base,
    paddingBottom: floatingClearance,
  },
  item: { paddingTop: spacing.sm },
});
