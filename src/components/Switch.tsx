import {
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { radius, spacing, touchSize } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface SwitchMarkProps {
  checked: boolean;
  disabled?: boolean;
}

/** The picture of a Material 3 switch, for a row that is itself the control. */
export function SwitchMark({ checked, disabled }: SwitchMarkProps) {
  const colors = useColors();
  const transitionDuration = useReducedMotion() ? 0 : 150;
  const track = checked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumb = {
    backgroundColor: checked ? colors.onPrimary : colors.outline,
    transform: [{ translateX: checked ? 22 : 2 }, { scale: checked ? 1 : 0.7 }],
    transitionProperty: "transform" as const,
    transitionDuration,
  };
  return (
    <View style={[styles.track, track, disabled && styles.dimmed]}>
      <Animated.View style={[styles.thumb, thumb]} />
    </View>
  );
}

interface SwitchProps extends SwitchMarkProps {
  label: string;
  onChange(checked: boolean): void;
  testID: string;
  style?: StyleProp<ViewStyle>;
}

/** The platform's switch takes touches only on its track, which is under 48 high. */
export function Switch({
  label,
  checked,
  disabled,
  onChange,
  testID,
  style,
}: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      testID={testID}
      style={({ pressed }) => [styles.target, pressed && styles.dimmed, style]}
    >
      <SwitchMark checked={checked} disabled={disabled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touchSize,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    // Creates a background drawable on Android. Without one, Gesture Handler passes a touch
    // on the padding to a pressable underneath.
    borderRadius: radius.pill,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  dimmed: { opacity: 0.5 },
});
