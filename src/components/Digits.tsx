import { StyleSheet, Text, type TextProps } from "react-native";

import { fontFamily } from "../theme/fonts";
import { useColors } from "../theme/theme";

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
  const colors = useColors();
  const font = {
    color: color ?? colors.onSurface,
    fontSize: size,
    lineHeight: Math.ceil(size * 1.2),
    fontFamily: fontFamily[weight],
  };
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={size < fixedDigitSize}
      {...text}
      style={[styles.digits, font, style]}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"], textAlign: "left" },
});
