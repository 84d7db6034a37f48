import { StyleSheet, type TextProps } from "react-native";
import { Text } from "react-native-paper";

import { fontFamily } from "../theme/fonts";

interface DigitsProps extends TextProps {
  size: number;
  color?: string;
  weight?: keyof typeof fontFamily;
  children: string;
}

/** From here up, digits are legible as they are, and would break if the system enlarged them. */
export const fixedDigitSize = 32;

/** Figures of equal width, on one line. */
export function Digits({
  size,
  color,
  weight = "regular",
  style,
  ...text
}: DigitsProps) {
  const font = {
    fontSize: size,
    lineHeight: Math.ceil(size * 1.2),
    fontFamily: fontFamily[weight],
  };
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={size < fixedDigitSize}
      {...text}
      style={[styles.digits, font, color ? { color } : null, style]}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"], letterSpacing: 0 },
});
