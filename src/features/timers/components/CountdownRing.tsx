import type { Countdown } from "@social-clock/contract";
import { View } from "react-native";
import { Circle } from "react-native-progress";

import { useColors } from "../../../theme/theme";
import { usePhase } from "../hooks/usePhase";

interface CountdownRingProps {
  countdown: Countdown;
  /** It will not ring as it stands. */
  muted: boolean;
  size: number;
}

export function CountdownRing({ countdown, muted, size }: CountdownRingProps) {
  const colors = useColors();
  const { share, kind } = usePhase(countdown);
  const tint = kind === "break" ? colors.good : colors.primary;
  return (
    <View aria-hidden>
      <Circle
        animated={false}
        progress={share}
        size={size}
        thickness={5}
        borderWidth={0}
        strokeCap="round"
        color={muted ? colors.outline : tint}
        unfilledColor={colors.surfaceVariant}
      />
    </View>
  );
}
