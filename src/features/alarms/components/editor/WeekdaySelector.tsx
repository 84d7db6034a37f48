import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { limitedFontScale } from "../../../../theme/fonts";
import { radius, spacing, touchSize } from "../../../../theme/spacing";
import { useColors } from "../../../../theme/theme";
import type { DraftFieldProps } from "../../hooks/useAlarmForm";
import { useFormatContext } from "../../hooks/useFormatContext";
import { listWeekdays } from "../../services/alarmText";

/** In a narrower window, seven touch targets do not fit in one row. */
const singleRowWidth = 7 * touchSize + 2 * spacing.md;

export function WeekdaySelector({
  draft: { repeatDays },
  onChange,
  disabled,
}: DraftFieldProps) {
  const colors = useColors();
  const { t, format, firstWeekday } = useFormatContext();
  const isNarrow = useWindowDimensions().width < singleRowWidth;
  const selectedColor = disabled ? colors.onSurfaceVariant : colors.primary;
  const selectedStyle = {
    backgroundColor: selectedColor,
    borderColor: selectedColor,
  };
  const unselectedStyle = { borderColor: colors.outline };

  function toggleDay(day: number) {
    onChange({
      repeatDays: repeatDays.includes(day)
        ? repeatDays.filter((other) => other !== day)
        : [...repeatDays, day].sort(),
    });
  }

  return (
    <View
      role="group"
      aria-label={t("alarms.edit.weekdays")}
      style={isNarrow ? styles.twoRows : styles.oneRow}
    >
      {listWeekdays(firstWeekday).map((day) => {
        const isSelected = repeatDays.includes(day);
        return (
          <TouchableRipple
            key={day}
            borderless
            role="checkbox"
            aria-label={format.weekday(day, "long")}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => toggleDay(day)}
            style={styles.target}
            testID={`weekday-${day}`}
          >
            <View
              style={[
                styles.chip,
                isSelected ? selectedStyle : unselectedStyle,
              ]}
            >
              <Text
                variant="titleMedium"
                maxFontSizeMultiplier={limitedFontScale}
                style={{
                  color: isSelected
                    ? colors.onPrimary
                    : colors.onSurfaceVariant,
                }}
              >
                {format.weekday(day, "narrow")}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginHorizontal: -spacing.xs,
  },
  twoRows: {
    width: 4 * touchSize,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  target: {
    width: touchSize,
    height: touchSize,
    padding: spacing.xs,
    borderRadius: radius.pill,
  },
  chip: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
