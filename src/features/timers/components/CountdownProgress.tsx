import type { Countdown } from "@social-clock/contract";
import { View } from "react-native";
import { Circle } from "react-native-progress";

import { useColors } from "../../../theme/theme";
import { usePhase } from "../hooks/usePhase";

interface CountdownProgressProps {
  countdown: Countdown;
  /** Draws in grey: the countdown is paused or this user has left it. */
  inactive: boolean;
  size: number;
}

export function CountdownProgress({
  countdown,
  inactive,
  size,
}: CountdownProgressProps) {
  const colors = useColors();
  const { remainingFraction, kind } = usePhase(countdown);
  const tint = kind === "break" ? colors.good : colors.primary;
  return (
    <View aria-hidden>
      <Circle
        animated={false}
        progress={remainingFraction}
        size={size}
        thickness={5}
        borderWidth={0}
        strokeCap="round"
        color={inactive ? colors.outline : tint}
        unfilledColor={colors.surfaceVariant}
      />
    </View>
  );
}
