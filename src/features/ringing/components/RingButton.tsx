import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { darkColors, night, sunrise } from "../../../theme/colors";
import { limitedFontScale } from "../../../theme/fonts";
import { spacing } from "../../../theme/spacing";

const variants = {
  primary: { backgroundColor: sunrise, borderColor: sunrise, color: night },
  tonal: {
    backgroundColor: darkColors.secondaryContainer,
    borderColor: darkColors.secondaryContainer,
    color: darkColors.onSecondaryContainer,
  },
  outlined: {
    backgroundColor: "transparent",
    borderColor: darkColors.outline,
    color: darkColors.onSurface,
  },
};

interface RingButtonProps {
  label: string;
  /** Smaller text after the label, such as the snooze duration. */
  detail?: string;
  icon: string;
  variant: keyof typeof variants;
  disabled?: boolean;
  onPress(): void;
  testID: string;
}

const buttonHeight = 76;

export function RingButton({
  label,
  detail,
  icon,
  variant,
  disabled,
  onPress,
  testID,
}: RingButtonProps) {
  const { color, ...surface } = variants[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={detail ? `${label} ${detail}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, surface]}
      testID={testID}
    >
      <View style={styles.content}>
        <Icon source={icon} size={28} color={color} />
        <Text
          variant="titleLarge"
          maxFontSizeMultiplier={limitedFontScale}
          style={[styles.text, { color }]}
        >
          {label}
        </Text>
        {detail ? (
          <Text
            variant="bodyMedium"
            maxFontSizeMultiplier={limitedFontScale}
            style={[styles.text, { color }]}
          >
            {detail}
          </Text>
        ) : null}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: buttonHeight,
    justifyContent: "center",
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: buttonHeight / 2,
  },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  text: { flexShrink: 1, textAlign: "center" },
});
