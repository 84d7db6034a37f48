import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useColors } from "../../../theme/theme";
import type { DurationError } from "../services/timerForm";

export function DurationErrorText({ error }: { error: DurationError }) {
  const { t } = useTranslation();
  const message = t(`timers.errors.${error}`);
  useAnnouncement(message);
  return (
    <Text
      role="alert"
      variant="bodyMedium"
      style={[styles.text, { color: useColors().error }]}
    >
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
