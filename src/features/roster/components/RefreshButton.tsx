import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { IconButton } from "../../../components/IconButton";
import { useCore } from "../../../hooks/useCore";
import { useTask, useToast } from "../../../hooks/useFeedback";
import { touchSize } from "../../../theme/spacing";

export function RefreshButton() {
  const { t } = useTranslation();
  const { sync } = useCore();
  const showToast = useToast();
  const { busy, run } = useTask();

  async function refreshRoster() {
    const succeeded = await sync.refresh();
    showToast({
      text: t(succeeded ? "roster.refreshed" : "common.failure.unreachable"),
    });
  }

  return busy ? (
    <ActivityIndicator
      aria-label={t("roster.refresh")}
      size={20}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon="refresh"
      label={t("roster.refresh")}
      onPress={() => run(refreshRoster)}
      testID="roster-refresh"
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: touchSize },
});
