import { memo } from "react";
import { StyleSheet } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { radius, touchSize } from "../theme/spacing";
import { useColors } from "../theme/theme";

interface IconButtonProps {
  icon: string;
  label: string;
  onPress(): void;
  testID: string;
  color?: string;
  fill?: string;
  size?: number;
  disabled?: boolean;
}

/** With a stable `onPress`, it skips its parent's renders. Paper recomputes the ripple's colours in each. */
export const IconButton = memo(function IconButtonView({
  icon,
  label,
  onPress,
  testID,
  color,
  fill,
  size = touchSize,
  disabled,
}: IconButtonProps) {
  const colors = useColors();
  const backgroundColor = disabled && fill ? colors.surfaceDisabled : fill;
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        source={icon}
        size={size / 2}
        color={
          disabled
            ? colors.onSurfaceDisabled
            : (color ?? colors.onSurfaceVariant)
        }
      />
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
