import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useColors } from "../../../theme/theme";
import type { DurationError } from "../services/timerForm";

export function DurationErrorText({ error }: { error: DurationError }) {
  const { t } = useTranslation();
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="bodyMedium"
      style={[styles.text, { color: useColors().error }]}
    >
      {t(`timers.errors.${error}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
