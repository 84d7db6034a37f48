import type { Countdown } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { phaseOf } from "../../../core/ringing/phases";
import { useCore } from "../../../hooks/useCore";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useRenderAt } from "../hooks/useRenderAt";
import { roundText } from "../services/wording";

/** Which round it is, in words and as a mark for each. */
export function RoundTrack({ countdown }: { countdown: Countdown }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { time } = useCore();
  const now = time.nowFor(countdown);
  const phase = phaseOf(countdown, now);
  const moving = countdown.state === "running" && phase.remainingMs > 0;
  useRenderAt(
    () => time.nowFor(countdown),
    moving ? now + phase.remainingMs : Infinity,
  );

  function colorOf(round: number) {
    if (round > phase.round) return colors.surfaceVariant;
    return round === phase.round && phase.kind === "work"
      ? colors.primary
      : colors.good;
  }

  return (
    <View style={styles.rounds}>
      <Text variant="titleSmall" testID="countdown-round">
        {roundText(t, phase)}
      </Text>
      <View style={styles.track}>
        {Array.from({ length: phase.count }, (_, index) => (
          <View
            key={index}
            style={[styles.mark, { backgroundColor: colorOf(index + 1) }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rounds: { gap: spacing.sm },
  track: { flexDirection: "row", gap: spacing.xs },
  mark: { flex: 1, height: 5, borderRadius: radius.pill },
});
