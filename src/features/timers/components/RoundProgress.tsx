import type { Countdown } from "@social-clock/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { phaseOf } from "../../../core/ringing/phases";
import { useCore } from "../../../hooks/useCore";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useRenderAt } from "../hooks/useRenderAt";
import { formatRound } from "../services/timerText";

/** The current round as text and as one segment per round. Re-renders only when the phase changes. */
export function RoundProgress({ countdown }: { countdown: Countdown }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { time } = useCore();
  const now = time.nowFor(countdown);
  const phase = phaseOf(countdown, now);
  const isPhaseRunning = countdown.state === "running" && phase.remainingMs > 0;
  useRenderAt(
    () => time.nowFor(countdown),
    isPhaseRunning ? now + phase.remainingMs : Infinity,
  );

  function getRoundColor(round: number) {
    if (round > phase.round) return colors.surfaceVariant;
    return round === phase.round && phase.kind === "work"
      ? colors.primary
      : colors.good;
  }

  return (
    <View style={styles.rounds}>
      <Text variant="titleSmall" testID="countdown-round">
        {formatRound(t, phase)}
      </Text>
      <View style={styles.track}>
        {Array.from({ length: phase.count }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: getRoundColor(index + 1) },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rounds: { gap: spacing.sm },
  track: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
});
