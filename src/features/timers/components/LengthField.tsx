import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { QuietText } from "../../../components/QuietText";
import { SectionTitle } from "../../../components/Section";
import { fontFamily } from "../../../theme/fonts";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import {
  type LengthFault,
  lengthUnits,
  type ParsedTimer,
  type TypedTimer,
} from "../services/timerForm";
import { FaultText } from "./FaultText";

interface LengthFieldProps {
  control: Control<TypedTimer, unknown, ParsedTimer>;
  name: "work" | "rest";
  title: string;
  onChanged(): void;
  disabled: boolean;
}

/** Hours, minutes and seconds, each in a box of its own. */
export function LengthField({
  control,
  name,
  title,
  onChanged,
  disabled,
}: LengthFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState<string | null>(null);
  const fault = fieldState.error?.message as LengthFault | undefined;
  const edge = fault ? colors.error : colors.outlineVariant;

  return (
    <View style={styles.field}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.parts}>
        {lengthUnits.map((unit) => (
          <View key={unit} style={styles.part}>
            <TextInput
              ref={unit === "minutes" ? field.ref : undefined}
              aria-label={`${title}, ${t(`timers.units.long.${unit}`)}`}
              value={field.value[unit]}
              onChangeText={(typed) => {
                field.onChange({ ...field.value, [unit]: typed });
                onChanged();
              }}
              onFocus={() => setFocused(unit)}
              onBlur={() => setFocused(null)}
              readOnly={disabled}
              inputMode="numeric"
              selectTextOnFocus
              allowFontScaling={false}
              placeholder={focused === unit ? "" : "0"}
              placeholderTextColor={colors.outline}
              cursorColor={colors.primary}
              style={[
                styles.box,
                {
                  color: disabled ? colors.onSurfaceVariant : colors.onSurface,
                  backgroundColor: colors.surface,
                  borderColor:
                    focused === unit && !fault ? colors.primary : edge,
                },
              ]}
              testID={`timer-${name}-${unit}`}
            />
            <QuietText
              aria-hidden
              maxFontSizeMultiplier={1.3}
              style={styles.unit}
            >
              {t(`timers.units.long.${unit}`)}
            </QuietText>
          </View>
        ))}
      </View>
      {fault && <FaultText fault={fault} />}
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
  unit: { textAlign: "center" },
});
