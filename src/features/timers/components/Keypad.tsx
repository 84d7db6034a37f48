import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { Digits, fixedDigitSize } from "../../../components/Digits";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";

interface KeypadProps {
  /** Gets the way from the keys so far to the keys after this press. */
  onKey(change: (keys: string) => string): void;
}

const rows = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["00", "0", "erase"],
];

function after(keys: string, key: string): string {
  return key === "erase"
    ? keys.slice(0, -1)
    : (keys + key).replace(/^0+/, "").slice(0, 6);
}

export const Keypad = memo(function Keys({ onKey }: KeypadProps) {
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
              onPress={() => onKey((keys) => after(keys, key))}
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
