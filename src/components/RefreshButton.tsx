import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useRefresh } from "../hooks/useRefresh";
import { touchSize } from "../theme/spacing";
import { IconButton } from "./IconButton";

export function RefreshButton() {
  const { t } = useTranslation();
  const { isRefreshing, startRefresh } = useRefresh();
  return isRefreshing ? (
    <ActivityIndicator
      aria-label={t("common.refresh")}
      size={20}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon="refresh"
      label={t("common.refresh")}
      onPress={startRefresh}
      testID="refresh"
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: touchSize },
});
