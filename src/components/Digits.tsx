import { StyleSheet, Text, type TextProps } from "react-native";

import { memoiseByKey } from "../core/storage/selector";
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

type DigitsFont = Required<Pick<DigitsProps, "size" | "color" | "weight">>;

/** Equal fonts share one style, which the renderer then does not process for each row or tick. */
const getStyles = memoiseByKey(
  ({ size, weight, color }: DigitsFont) =>
    StyleSheet.create({
      digits: {
        color,
        fontSize: size,
        lineHeight: Math.ceil(size * 1.2),
        fontFamily: fontFamily[weight],
        fontVariant: ["tabular-nums"],
        textAlign: "left",
      },
    }),
  ({ size, weight, color }) => `${size} ${weight} ${color}`,
);

/** Figures of equal width, on one line. */
export function Digits({
  size,
  color,
  weight = "regular",
  style,
  ...text
}: DigitsProps) {
  const colors = useColors();
  const { digits } = getStyles({
    size,
    weight,
    color: color ?? colors.onSurface,
  });
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={size < fixedDigitSize}
      {...text}
      style={[digits, style]}
    />
  );
}
