import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import type { TimeOfDay } from "../core/time/format";
import { useFormat } from "../hooks/useFormat";
import type { fontFamily } from "../theme/fonts";
import { spacing } from "../theme/spacing";
import { Digits } from "./Digits";

interface ClockTimeProps {
  time: TimeOfDay;
  size: number;
  color?: string;
  weight?: keyof typeof fontFamily;
  testID?: string;
}

/** A time of day in large digits, with a smaller AM or PM on the side where the language puts it. */
export function ClockTime({ time, testID, ...look }: ClockTimeProps) {
  const format = useFormat();
  const { digits, period } = format.timeParts(time);
  const periodLeads = !format.time(time).startsWith(digits);
  const mark = period && (
    <Text
      variant={look.size > 56 ? "headlineSmall" : "titleMedium"}
      style={look.color ? { color: look.color } : null}
    >
      {period}
    </Text>
  );
  return (
    <View accessible style={styles.time} testID={testID}>
      {periodLeads && mark}
      <Digits {...look}>{digits}</Digits>
      {!periodLeads && mark}
    </View>
  );
}

const styles = StyleSheet.create({
  time: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs,
  },
});
