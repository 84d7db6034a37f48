import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Digits } from "../../../components/Digits";
import { useFormat } from "../../../hooks/useFormat";
import { useColors } from "../../../theme/theme";
import { hundredthsIntervalMs, useElapsedMs } from "../hooks/useElapsedMs";
import { formatElapsedTime } from "../services/laps";

const maximumFontSize = 72;
const fractionScale = 0.55;
/** An upper bound for the mean character width of a time, as a fraction of the font size. */
const characterWidthEm = 0.56;

/** The elapsed time, at the largest font size that fits `width`. */
export function StopwatchDigits({ width }: { width: number }) {
  const colors = useColors();
  const format = useFormat();
  const elapsedMs = useElapsedMs(hundredthsIntervalMs);
  const elapsedSec = Math.floor(elapsedMs / 1000);
  const spokenLabel = useMemo(
    () => format.duration(elapsedSec, "long"),
    [format, elapsedSec],
  );

  const text = formatElapsedTime(elapsedMs);
  const wholeSeconds = text.slice(0, -3);
  const fraction = text.slice(-3);
  const widthEm =
    (wholeSeconds.length + fraction.length * fractionScale) * characterWidthEm;
  const fontSize = Math.min(maximumFontSize, Math.floor(width / widthEm));

  return (
    <View
      accessible
      role="timer"
      aria-label={spokenLabel}
      testID="stopwatch-digits"
    >
      <View aria-hidden style={styles.digits}>
        <Digits size={fontSize} weight="light" allowFontScaling={false}>
          {wholeSeconds}
        </Digits>
        <Digits
          size={Math.round(fontSize * fractionScale)}
          color={colors.primary}
          allowFontScaling={false}
        >
          {fraction}
        </Digits>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  digits: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
  },
});
