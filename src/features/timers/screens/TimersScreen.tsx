import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { AddButton } from "../../../components/AddButton";
import { Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Section, SectionTitle } from "../../../components/Section";
import { useSelector } from "../../../hooks/useSelector";
import { floatingClearance, spacing } from "../../../theme/spacing";
import { Notices } from "../../alarms/components/Notices";
import { PermissionCard } from "../../alarms/components/PermissionCard";
import { CountdownCard } from "../components/CountdownCard";
import { PresetRow } from "../components/PresetRow";
import { QuickTimer } from "../components/QuickTimer";
import { useCountdownIds } from "../hooks/useCountdownIds";
import { selectPresetIds } from "../services/presets";

interface TimerListItem {
  kind: "countdown" | "heading" | "preset";
  id: string;
}

export function TimersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countdownIds = useCountdownIds();
  const presetIds = useSelector(selectPresetIds);
  const list = useRef<FlatList<TimerListItem>>(null);
  // Keeps the keypad open during input, even if another member starts a countdown.
  const [editing, setEditing] = useState(false);
  const idle = countdownIds.length === 0;

  const scrollToTop = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );

  const renderItem = useCallback(
    ({ item: { kind, id } }: { item: TimerListItem }) => (
      <View style={kind === "heading" ? styles.heading : styles.item}>
        {kind === "countdown" && <CountdownCard id={id} />}
        {kind === "heading" && (
          <SectionTitle>{t("timers.saved.title")}</SectionTitle>
        )}
        {kind === "preset" && (
          <Section>
            <PresetRow
              id={id}
              onStarted={() => {
                setEditing(false);
                scrollToTop();
              }}
            />
          </Section>
        )}
      </View>
    ),
    [t, scrollToTop],
  );

  const items: TimerListItem[] = [
    ...countdownIds.map((id): TimerListItem => ({ kind: "countdown", id })),
    { kind: "heading", id: "saved" },
    ...presetIds.map((id): TimerListItem => ({ kind: "preset", id })),
  ];

  return (
    <Screen title={t("common.tabs.Timers")} scroll={false} testID="timers">
      <FlatList
        ref={list}
        data={items}
        renderItem={renderItem}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.top}>
            <PermissionCard />
            <Notices subject="timer" />
            {(idle || editing) && (
              <QuickTimer onEditingChange={setEditing} closable={!idle} />
            )}
          </View>
        }
        ListFooterComponentStyle={styles.item}
        ListFooterComponent={
          <Section>
            <Row
              icon="bookmark-plus-outline"
              title={t("timers.saved.add")}
              description={
                presetIds.length === 0 ? t("timers.saved.about") : undefined
              }
              onPress={() => navigation.navigate("TimerEdit")}
              testID="preset-add"
            />
          </Section>
        }
      />
      {!idle && !editing && (
        <AddButton
          label={t("timers.add")}
          onPress={() => {
            setEditing(true);
            scrollToTop();
          }}
          testID="timer-add"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.base, paddingBottom: floatingClearance },
  top: { gap: spacing.sm },
  item: { paddingTop: spacing.sm },
  heading: { paddingTop: spacing.base },
});
