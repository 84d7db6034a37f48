import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Button } from "../../../components/Button";
import { Callout } from "../../../components/Callout";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useFormatContext } from "../hooks/useFormatContext";
import { describeWait } from "../services/alarmText";
import { selectNextRingTime, selectSortedAlarmIds } from "../services/order";
import { HeldAlarms } from "./HeldAlarms";
import { Notices } from "./Notices";
import { PermissionCard } from "./PermissionCard";

function StorageWarning() {
  const { t } = useTranslation();
  const core = useCore();
  const { busy, run } = useTask();
  return (
    <Callout
      tone="error"
      icon="database-alert-outline"
      title={t("alarms.storageError.title")}
      body={t("alarms.storageError.body")}
      testID="storage-warning"
    >
      <Button
        label={t("common.retry")}
        busy={busy}
        onPress={() => run(() => core.handle({ type: "changed" }))}
        testID="storage-retry"
      />
    </Callout>
  );
}

function VolumeWarning() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Callout
      tone="error"
      icon="volume-off"
      title={t("alarms.muted.title")}
      body={t("alarms.muted.body")}
      testID="volume-warning"
    >
      <Button
        label={t("ringing.remedy.volume")}
        onPress={() => navigation.navigate("Settings")}
        testID="volume-settings"
      />
    </Callout>
  );
}

function NextAlarmLine() {
  const colors = useColors();
  const formatContext = useFormatContext();
  const dueAt = useSelector(selectNextRingTime);
  const color = dueAt ? colors.primary : colors.onSurfaceVariant;
  return (
    <Text
      variant="titleMedium"
      style={[styles.nextAlarm, { color }]}
      testID="next-alarm"
    >
      {dueAt
        ? formatContext.t("alarms.nextIn", {
            wait: describeWait(formatContext, dueAt),
          })
        : formatContext.t("alarms.noneOn")}
    </Text>
  );
}

/** The warnings and notices above the alarms, by descending urgency. */
export function AlarmListHeader() {
  const { hasStorageError, isMuted, hasAlarms } = useSelector((state) => ({
    hasStorageError: state.live.storage === "unread",
    isMuted: state.settings.volume === 0,
    hasAlarms: selectSortedAlarmIds(state).length > 0,
  }));

  return (
    <View style={styles.header}>
      {hasStorageError && <StorageWarning />}
      <PermissionCard />
      {isMuted && <VolumeWarning />}
      <HeldAlarms />
      <Notices subject="alarm" />
      {hasAlarms && <NextAlarmLine />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  nextAlarm: { margin: spacing.xs },
});
