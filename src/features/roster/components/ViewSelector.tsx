import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { spacing, touchSize } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import type { RosterView } from "../services/roster";

interface ViewSelectorProps {
  value: RosterView;
  onChange(view: RosterView): void;
}

/** Replaces Paper's SegmentedButtons, which are under 48 dp high and truncate enlarged text. */
export function ViewSelector({ value, onChange }: ViewSelectorProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {(["last", "next"] as const).map((view) => (
        <TouchableRipple
          key={view}
          borderless
          role="radio"
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={[
            styles.option,
            view === value && { backgroundColor: colors.secondary },
          ]}
          testID={`roster-${view}`}
        >
          <Text
            variant="titleSmall"
            style={[
              styles.label,
              {
                color:
                  view === value ? colors.onSecondary : colors.onSurfaceVariant,
              },
            ]}
          >
            {t(`roster.view.${view}`)}
          </Text>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: touchSize / 2 },
  option: {
    flex: 1,
    minHeight: touchSize,
    justifyContent: "center",
    padding: spacing.sm,
    borderRadius: touchSize / 2,
  },
  label: { textAlign: "center" },
});
