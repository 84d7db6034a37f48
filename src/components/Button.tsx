import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

import { night, sunrise } from "../theme/colors";
import { spacing, touchSize } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface ButtonProps {
  label: string;
  onPress(): void;
  testID: string;
  /** A screen has at most one "main". */
  kind?: "main" | "tonal" | "text" | "danger";
  icon?: string;
  busy?: boolean;
  disabled?: boolean;
  /** For when the label alone does not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's own, it is 48 high, and its label wraps rather than being cut. */
export function Button({
  label,
  onPress,
  testID,
  kind = "text",
  icon,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const look = {
    main: { fill: sunrise, ink: night },
    tonal: {
      fill: colors.secondaryContainer,
      ink: colors.onSecondaryContainer,
    },
    text: { fill: undefined, ink: colors.primary },
    danger: { fill: undefined, ink: colors.error },
  }[kind];
  const color = disabled ? colors.onSurfaceDisabled : look.ink;
  const backgroundColor =
    disabled && look.fill ? colors.surfaceDisabled : look.fill;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        look.fill ? styles.filled : null,
        { backgroundColor },
        style,
      ]}
    >
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon source={icon} size={20} color={color} />
        )}
        <Text variant="titleMedium" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchSize,
    minWidth: touchSize,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: touchSize / 2,
  },
  filled: { paddingHorizontal: spacing.lg },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
