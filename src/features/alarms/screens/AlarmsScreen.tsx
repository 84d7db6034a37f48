import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItem, StyleSheet, View } from "react-native";

import { AddButton } from "../../../components/AddButton";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { ListCell } from "../../../components/ListCell";
import { Screen } from "../../../components/Screen";
import { useSelector } from "../../../hooks/useSelector";
import { floatingClearance, spacing } from "../../../theme/spacing";
import { AlarmListHeader } from "../components/AlarmListHeader";
import { AlarmRow } from "../components/AlarmRow";
import { useRefusalToast } from "../hooks/useRefusalToast";
import { selectSortedAlarmIds } from "../services/order";

const getKey = (alarmId: string) => alarmId;

// Padding separates the rows, because FlatList excludes a container's `gap` from measured item heights.
const renderAlarm: ListRenderItem<string> = ({ item }) => (
  <View style={styles.item}>
    <AlarmRow alarmId={item} />
  </View>
);

// FlatList renders a header component again with each batch of rows, but skips an unchanged element.
const listHeader = <AlarmListHeader />;

export function AlarmsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alarmIds = useSelector(selectSortedAlarmIds);
  const hasStorageError = useSelector(({ live }) => live.storage === "unread");
  useRefusalToast();
  const addButtonProps = {
    label: t("alarms.add"),
    onPress: () => navigation.navigate("AlarmEdit"),
    testID: "add-alarm",
  };

  return (
    <Screen
      title={t("common.tabs.Alarms")}
      scroll={false}
      actions={
        <IconButton
          icon="bell-check-outline"
          label={t("ringing.check.title")}
          onPress={() => navigation.navigate("WillItRing")}
          testID="alarms-will-it-ring"
        />
      }
      testID="alarms-screen"
    >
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
        ListEmptyComponent={
          hasStorageError ? null : (
            <EmptyState
              icon="alarm"
              title={t("alarms.empty.title")}
              body={t("alarms.empty.body")}
            >
              <Button {...addButtonProps} kind="main" icon="plus" />
            </EmptyState>
          )
        }
        contentContainerStyle={styles.list}
        testID="alarm-list"
      />
      {alarmIds.length > 0 && <AddButton {...addButtonProps} />}
    </Screen>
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
