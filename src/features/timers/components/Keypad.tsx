import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { Digits, fixedDigitSize } from "../../../components/Digits";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { keypadDigitCount } from "../services/timerForm";

interface KeypadProps {
  /** Receives an updater that maps the entered digits to the digits after this key press. */
  onKey(update: (digits: string) => string): void;
}

const rows = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["00", "0", "erase"],
];

function applyKey(digits: string, key: string): string {
  return key === "erase"
    ? digits.slice(0, -1)
    : (digits + key).replace(/^0+/, "").slice(0, keypadDigitCount);
}

export const Keypad = memo(function KeypadGrid({ onKey }: KeypadProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.pad}>
      {rows.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((key) => (
            <TouchableRipple
              key={key}
              borderless
              role="button"
              aria-label={key === "erase" ? t("timers.erase") : key}
              onPress={() => onKey((digits) => applyKey(digits, key))}
              onLongPress={key === "erase" ? () => onKey(() => "") : undefined}
              style={[styles.key, { backgroundColor: colors.surface }]}
              testID={`key-${key}`}
            >
              {key === "erase" ? (
                <Icon
                  source="backspace-outline"
                  size={26}
                  color={colors.onSurfaceVariant}
                />
              ) : (
                <Digits size={fixedDigitSize} weight="light">
                  {key}
                </Digits>
              )}
            </TouchableRipple>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  key: {
    flex: 1,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
