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
  keyedLength,
  lengthFault,
  lengthUnits,
  secondsOf,
} from "../services/timerForm";
import { FaultText } from "./FaultText";
import { Keypad } from "./Keypad";

interface QuickTimerProps {
  /** True at each key, and false once the timer is started or given up. */
  onKeying(keying: boolean): void;
  closable: boolean;
}

const oneTapSeconds = [60, 300, 600, 1800];

export function QuickTimer({ onKeying, closable }: QuickTimerProps) {
  const { t } = useTranslation();
  const core = useCore();
  const colors = useColors();
  const format = useFormat();
  const { run } = useTask();
  const [keys, setKeys] = useState("");
  const [tried, setTried] = useState(false);
  const length = keyedLength(keys);
  const seconds = secondsOf(length);
  const fault = lengthFault(seconds);

  const onKey = useCallback(
    (change: (before: string) => string) => {
      setKeys(change);
      setTried(false);
      onKeying(true);
    },
    [onKeying],
  );

  const start = (durationSec: number) =>
    run(async () => {
      await startQuickTimer(core, durationSec);
      setKeys("");
      onKeying(false);
    });

  return (
    <View style={styles.quick}>
      <View
        accessible
        role="timer"
        aria-live="polite"
        aria-label={format.duration(seconds, "long")}
        style={styles.length}
        testID="keyed-length"
      >
        {lengthUnits.map((unit, index) => {
          const color =
            keys.length > 4 - 2 * index
              ? colors.primary
              : colors.onSurfaceVariant;
          return (
            <View key={unit} style={styles.part}>
              <Digits size={56} color={color}>
                {length[unit]}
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
      {fault && (tried || keys !== "") && <FaultText fault={fault} />}
      <Keypad onKey={onKey} />
      <View style={styles.buttons}>
        {closable && (
          <Button
            kind="tonal"
            label={t("common.cancel")}
            onPress={() => onKeying(false)}
            style={styles.wide}
            testID="quick-cancel"
          />
        )}
        <Button
          kind="main"
          icon="play"
          label={t("timers.actions.start")}
          onPress={() => (fault ? setTried(true) : start(seconds))}
          style={styles.wide}
          testID="quick-start"
        />
      </View>
      <View style={styles.oneTap}>
        {oneTapSeconds.map((durationSec) => (
          <Button
            key={durationSec}
            label={format.duration(durationSec)}
            spokenLabel={t("timers.actOn", {
              action: t("timers.actions.start"),
              title: format.duration(durationSec, "long"),
            })}
            onPress={() => start(durationSec)}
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
  length: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.md,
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
  oneTap: { flexDirection: "row", flexWrap: "wrap" },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
