import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";

import { Digits } from "../../../components/Digits";
import { QuietText } from "../../../components/QuietText";
import { radius, spacing, touchSize } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { hundredthsIntervalMs, useElapsedMs } from "../hooks/useElapsedMs";
import { formatElapsedTime, formatLap, type Lap } from "../services/laps";

const fontSize = 17;

/** The height of a row and its margin, at the default font scale. */
export const lapRowHeight = touchSize + spacing.xs;

/** Below this ratio of window width to font scale, the split and the total do not fit on one line. */
const minScaledWidthForColumns = 240;

/** The total and its column title wrap at the same width, so they stay aligned. */
function useTotalCellStyle() {
  const { width, fontScale } = useWindowDimensions();
  const isWrapped = width / fontScale < minScaledWidthForColumns;
  return [styles.timeCell, isWrapped && styles.wrappedCell];
}

export function LapColumnTitles() {
  const { t } = useTranslation();
  const totalCellStyle = useTotalCellStyle();
  return (
    <View aria-hidden style={styles.titles}>
      <QuietText style={styles.numberCell}>
        {t("stopwatch.columns.lap")}
      </QuietText>
      <QuietText style={styles.timeCell}>
        {t("stopwatch.columns.split")}
      </QuietText>
      <QuietText style={totalCellStyle}>
        {t("stopwatch.columns.total")}
      </QuietText>
    </View>
  );
}

function LapTimes({
  splitMs,
  totalMs,
  color,
}: Pick<Lap, "splitMs" | "totalMs"> & { color?: string }) {
  const colors = useColors();
  const totalCellStyle = useTotalCellStyle();
  return (
    <>
      <Digits
        size={fontSize}
        weight="medium"
        color={color}
        style={styles.timeCell}
        testID="lap-split"
      >
        {formatElapsedTime(splitMs)}
      </Digits>
      <Digits
        size={fontSize}
        color={colors.onSurfaceVariant}
        style={totalCellStyle}
        testID="lap-total"
      >
        {formatElapsedTime(totalMs)}
      </Digits>
    </>
  );
}

function CurrentLapTimes({ startMs }: { startMs: number }) {
  const totalMs = useElapsedMs(hundredthsIntervalMs);
  return (
    <LapTimes splitMs={Math.max(0, totalMs - startMs)} totalMs={totalMs} />
  );
}

/** The lap in progress, which follows `previousLap`. */
export function CurrentLapRow({ previousLap }: { previousLap: Lap }) {
  const colors = useColors();
  return (
    <View
      accessible
      style={[styles.row, { backgroundColor: colors.secondaryContainer }]}
      testID="current-lap"
    >
      <View style={styles.numberCell}>
        <Digits size={fontSize}>{String(previousLap.number + 1)}</Digits>
      </View>
      <CurrentLapTimes startMs={previousLap.totalMs} />
    </View>
  );
}

export const LapRow = memo(function CompletedLapRow(lap: Lap) {
  const { t } = useTranslation();
  const colors = useColors();
  const { number, splitMs, totalMs, rank } = lap;
  const color = rank
    ? { fastest: colors.good, slowest: colors.error }[rank]
    : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={formatLap(t, lap)}
      style={[styles.row, { backgroundColor: colors.surface }]}
      testID="lap"
    >
      <View style={styles.numberCell}>
        <Digits size={fontSize}>{String(number)}</Digits>
        {rank && (
          <Text variant="labelMedium" style={{ color }}>
            {t(`stopwatch.ranks.${rank}`)}
          </Text>
        )}
      </View>
      <LapTimes splitMs={splitMs} totalMs={totalMs} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.xs,
  },
  row: {
    minHeight: touchSize,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    marginTop: spacing.xs,
    paddingHorizontal: spacing.base,

    borderRadius: radius.md,
  },
  numberCell: { minWidth: "22%" },
  timeCell: { flexGrow: 1, minWidth: "38%", textAlign: "right" },
  wrappedCell: { minWidth: "100%" },
});
