import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { useSelector } from "../hooks/useSelector";
import type { State } from "../models/State";
import { limitedFontScale } from "../theme/fonts";
import { spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";

// Someone in no group loses nothing by being offline.
const isCutOff = ({ live, groups }: State) =>
  !(live.online && live.reachable) && Object.keys(groups).length > 0;

export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  if (!useSelector(isCutOff)) return null;
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.secondaryContainer }]}
      testID="offline-banner"
    >
      <Icon
        source="cloud-off-outline"
        size={18}
        color={colors.onSecondaryContainer}
      />
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={limitedFontScale}
        style={[styles.text, { color: colors.onSecondaryContainer }]}
      >
        {t("common.offline")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
