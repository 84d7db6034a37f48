import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { QuietText } from "../../../components/QuietText";
import { SectionTitle } from "../../../components/Section";
import { sunrise } from "../../../theme/colors";
import { fontFamily } from "../../../theme/fonts";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import {
  type DurationError,
  durationUnits,
  type ParsedTimer,
  type TimerFormValues,
} from "../services/timerForm";
import { DurationErrorText } from "./DurationErrorText";

interface DurationFieldProps {
  control: Control<TimerFormValues, unknown, ParsedTimer>;
  name: "work" | "rest";
  title: string;
  onChanged(): void;
  disabled: boolean;
}

/** Three numeric inputs, for hours, minutes and seconds, bound to the form field `name`. */
export function DurationField({
  control,
  name,
  title,
  onChanged,
  disabled,
}: DurationFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [focusedUnit, setFocusedUnit] = useState<string | null>(null);
  const error = fieldState.error?.message as DurationError | undefined;
  const idleBorderColor = error ? colors.error : colors.outlineVariant;

  return (
    <View style={styles.field}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.parts}>
        {durationUnits.map((unit) => (
          <View key={unit} style={styles.part}>
            <TextInput
              ref={unit === "minutes" ? field.ref : undefined}
              aria-label={`${title}, ${t(`timers.units.long.${unit}`)}`}
              value={field.value[unit]}
              onChangeText={(text) => {
                field.onChange({ ...field.value, [unit]: text });
                onChanged();
              }}
              onFocus={() => setFocusedUnit(unit)}
              onBlur={() => setFocusedUnit(null)}
              readOnly={disabled}
              inputMode="numeric"
              selectTextOnFocus
              allowFontScaling={false}
              placeholder={focusedUnit === unit ? "" : "0"}
              placeholderTextColor={colors.outline}
              cursorColor={colors.primary}
              selectionColor={sunrise}
              style={[
                styles.box,
                field.value[unit].length > 2 && styles.longValue,
                {
                  color: disabled ? colors.onSurfaceVariant : colors.onSurface,
                  backgroundColor: colors.surface,
                  borderColor:
                    focusedUnit === unit && !error
                      ? colors.primary
                      : idleBorderColor,
                },
              ]}
              testID={`timer-${name}-${unit}`}
            />
            <View aria-hidden>
              <QuietText maxFontSizeMultiplier={1.3} style={styles.unit}>
                {t(`timers.units.long.${unit}`)}
              </QuietText>
            </View>
          </View>
        ))}
      </View>
      {error && <DurationErrorText error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  parts: { flexDirection: "row", gap: spacing.sm },
  part: { flex: 1, gap: spacing.xs },
  box: {
    width: "100%",
    height: 80,
    padding: 0,
    borderWidth: 2,
    borderRadius: radius.card,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fontFamily.regular,
    fontSize: 48,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
  // Fits five digits, the longest valid value, at a screen width of 320 dp.
  longValue: { fontSize: 26 },
  unit: { textAlign: "center" },
});
