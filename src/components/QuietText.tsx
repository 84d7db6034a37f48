import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { Text } from "react-native-paper";

import { useColors } from "../theme/theme";

/** Text of the second rank. */
export function QuietText({
  style,
  ...props
}: TextProps & { children: ReactNode }) {
  return (
    <Text
      variant="bodyMedium"
      {...props}
      style={[{ color: useColors().onSurfaceVariant }, style]}
    />
  );
}
