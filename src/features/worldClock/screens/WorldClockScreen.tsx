import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AddButton } from "../../../components/AddButton";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { useSelector } from "../../../hooks/useSelector";
import { floatingClearance, spacing } from "../../../theme/spacing";
import { CityCard } from "../components/CityCard";
import { DeviceTime } from "../components/DeviceTime";

export function WorldClockScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clocks = useSelector((state) => state.worldClocks);
  const [editing, setEditing] = useState(false);
  const hasClocks = clocks.length > 0;

  function openSearch() {
    setEditing(false);
    navigation.navigate("CitySearch");
  }

  return (
    <Screen
      title={t("common.tabs.WorldClock")}
      scroll={false}
      testID="world-clock"
      actions={
        hasClocks && (
          <IconButton
            icon={editing ? "check" : "pencil-outline"}
            label={t(editing ? "common.done" : "worldClock.edit")}
            onPress={() => setEditing(!editing)}
            testID="cities-edit"
          />
        )
      }
    >
      <FlatList
        data={clocks}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <CityCard
              clock={item}
              editing={editing}
              isFirst={index === 0}
              isLast={index === clocks.length - 1}
            />
          </View>
        )}
        windowSize={7}
        contentContainerStyle={[styles.list, hasClocks && styles.belowButton]}
        ListHeaderComponent={DeviceTime}
        ListEmptyComponent={
          <EmptyState
            icon="earth"
            title={t("worldClock.empty.title")}
            body={t("worldClock.empty.body")}
          >
            <Button
              kind="main"
              icon="plus"
              label={t("worldClock.add")}
              onPress={openSearch}
              testID="city-add"
            />
          </EmptyState>
        }
      />
      {hasClocks && !editing && (
        <AddButton
          label={t("worldClock.add")}
          onPress={openSearch}
          testID="city-add"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.base },
  belowButton: { paddingBottom: floatingClearance },
  item: { paddingBottom: spacing.sm },
});
