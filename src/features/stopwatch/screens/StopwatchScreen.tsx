import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { useCore } from "../../../hooks/useCore";
import { useAttempt } from "../../../hooks/useFeedback";
import { useSelector } from "../../../hooks/useSelector";
import { spacing } from "../../../theme/spacing";
import { LapList } from "../components/LapList";
import { StopwatchControls } from "../components/StopwatchControls";
import { StopwatchDial } from "../components/StopwatchDial";
import { StopwatchDigits } from "../components/StopwatchDigits";
import { computeLaps, formatLapReport } from "../services/laps";
import { getElapsedMs, getStopwatchStatus } from "../services/stopwatch";

const maximumDialSize = 340;
/** Below this size, the digits are shown without the dial. */
const minimumDialSize = 220;

export function StopwatchScreen() {
  const { t } = useTranslation();
  const { services, time } = useCore();
  const attempt = useAttempt();
  const stopwatch = useSelector((state) => state.stopwatch);
  const laps = useMemo(() => computeLaps(stopwatch.laps), [stopwatch.laps]);
  const hasLaps = laps.length > 0;

  const windowSize = useWindowDimensions();
  const [bodyHeight, setBodyHeight] = useState(windowSize.height);
  const displayWidth = windowSize.width - 2 * spacing.base;
  const displayHeight = (hasLaps ? bodyHeight / 2 : bodyHeight) - spacing.xl;
  const dialSize = Math.min(maximumDialSize, displayWidth, displayHeight);

  const shareLaps = () =>
    attempt(() =>
      services.share.text(
        formatLapReport(t, getElapsedMs(stopwatch, time.steady()), laps),
      ),
    );

  return (
    <Screen
      title={t("stopwatch.title")}
      scroll={false}
      testID="stopwatch"
      actions={
        getStopwatchStatus(stopwatch) !== "cleared" && (
          <IconButton
            icon="share-variant-outline"
            label={t("stopwatch.share")}
            onPress={shareLaps}
            testID="stopwatch-share"
          />
        )
      }
      footer={<StopwatchControls />}
    >
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      >
        {dialSize >= minimumDialSize ? (
          <StopwatchDial size={dialSize} />
        ) : (
          <StopwatchDigits width={displayWidth} />
        )}
        <LapList laps={laps} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: "center", gap: spacing.base },
});
