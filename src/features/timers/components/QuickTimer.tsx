import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { Button } from "../../../components/Button";
import { Digits } from "../../../components/Digits";
import { useCore } from "../../../hooks/useCore";
import { useTask } from "../../../hooks/useFeedback";
import { useFormat } from "../../../hooks/useFormat";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { startQuickTimer } from "../services/countdowns";
import {
  durationUnits,
  parseDuration,
  splitKeypadDigits,
  validateDuration,
} from "../services/timerForm";
import { DurationErrorText } from "./DurationErrorText";
import { Keypad } from "./Keypad";

interface QuickTimerProps {
  /** Called with true on each key press, and with false after Start or Cancel. */
  onEditingChange(editing: boolean): void;
  closable: boolean;
}

const shortcutDurationsSec = [60, 300, 600, 1800];

export function QuickTimer({ onEditingChange, closable }: QuickTimerProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const format = useFormat();
  const { run } = useTask();
  const [digits, setDigits] = useState("");
  const [submitted, setSubmitted] = useState(false);
  const duration = splitKeypadDigits(digits);
  const seconds = parseDuration(duration);
  const error = validateDuration(seconds);

  const onKey = useCallback(
    (update: (previousDigits: string) => string) => {
      setDigits(update);
      setSubmitted(false);
      onEditingChange(true);
    },
    [onEditingChange],
  );

  const startCountdown = (durationSec: number) =>
    run(async () => {
      await startQuickTimer(core, durationSec);
      setDigits("");
      setSubmitted(false);
      onEditingChange(false);
    });

  return (
    <View style={styles.quick}>
      <View
        accessible
        role="timer"
        aria-live="polite"
        aria-label={format.duration(seconds, "long")}
        style={styles.duration}
        testID="quick-duration"
      >
        {durationUnits.map((unit, index) => {
          const color =
            digits.length > 4 - 2 * index
              ? colors.primary
              : colors.onSurfaceVariant;
          return (
            <View key={unit} aria-hidden style={styles.part}>
              <Digits size={56} color={color}>
                {duration[unit]}
              </Digits>
              <Text
                allowFontScaling={false}
                variant="titleMedium"
                style={{ color }}
              >
                {t(`timers.units.short.${unit}`)}
              </Text>
            </View>
          );
        })}
      </View>
      {error && (submitted || digits !== "") && (
        <DurationErrorText error={error} />
      )}
      <Keypad onKey={onKey} />
      <View style={styles.buttons}>
        {closable && (
          <Button
            kind="tonal"
            label={t("common.cancel")}
            onPress={() => onEditingChange(false)}
            style={styles.wide}
            testID="quick-cancel"
          />
        )}
        <Button
          kind="main"
          icon="play"
          label={t("timers.actions.start")}
          onPress={() => (error ? setSubmitted(true) : startCountdown(seconds))}
          style={styles.wide}
          testID="quick-start"
        />
      </View>
      <View style={styles.shortcuts}>
        {shortcutDurationsSec.map((durationSec) => (
          <Button
            key={durationSec}
            label={format.duration(durationSec)}
            spokenLabel={t("timers.actOn", {
              action: t("timers.actions.start"),
              title: format.duration(durationSec),
            })}
            onPress={() => startCountdown(durationSec)}
            style={styles.shortcut}
            testID={`quick-${durationSec}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  quick: { width: "100%", maxWidth: 420, alignSelf: "center", gap: spacing.sm },
  duration: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  part: { flexDirection: "row", alignItems: "baseline", gap: 2 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  wide: { flexGrow: 1, minHeight: 56, borderRadius: 28 },
  shortcuts: { flexDirection: "row", flexWrap: "wrap" },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
