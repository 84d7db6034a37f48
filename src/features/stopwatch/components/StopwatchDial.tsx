import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "../../../theme/theme";
import { useElapsedMs } from "../hooks/useElapsedMs";
import { StopwatchDigits } from "./StopwatchDigits";

/** One radial line per second, clockwise from second 1, in a view box of radius 100. */
const tickPaths = Array.from({ length: 60 }, (_, index) => {
  const second = index + 1;
  const angle = (second / 60) * 2 * Math.PI;
  const formatPoint = (radius: number) =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${formatPoint(98)}L${formatPoint(second % 5 === 0 ? 88 : 93)}`;
});

function SecondTicks({ size }: { size: number }) {
  const colors = useColors();
  const second = Math.floor(useElapsedMs(1000) / 1000) % 60;
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      strokeWidth={2.2}
      strokeLinecap="round"
    >
      <Path
        d={tickPaths.slice(second).join("")}
        stroke={colors.outline}
        opacity={0.5}
      />
      {second > 0 && (
        <Path d={tickPaths.slice(0, second).join("")} stroke={colors.primary} />
      )}
    </Svg>
  );
}

export const StopwatchDial = memo(function Dial({ size }: { size: number }) {
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <SecondTicks size={size} />
      </View>
      <StopwatchDigits width={size * 0.8} />
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { alignSelf: "center", justifyContent: "center" },
});
