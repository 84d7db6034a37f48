import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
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

interface LapLayoutProps {
  /** Puts the total on a second line. */
  isWrapped: boolean;
}

function getTotalCellStyle(isWrapped: boolean) {
  return [styles.timeCell, isWrapped && styles.wrappedCell];
}

export function LapColumnTitles({ isWrapped }: LapLayoutProps) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.titles}>
      <QuietText style={styles.numberCell}>
        {t("stopwatch.columns.lap")}
      </QuietText>
      <QuietText style={styles.timeCell}>
        {t("stopwatch.columns.split")}
      </QuietText>
      <QuietText style={getTotalCellStyle(isWrapped)}>
        {t("stopwatch.columns.total")}
      </QuietText>
    </View>
  );
}

interface LapTimesProps extends LapLayoutProps {
  splitMs: number;
  totalMs: number;
  color?: string;
}

function LapTimes({ splitMs, totalMs, color, isWrapped }: LapTimesProps) {
  const colors = useColors();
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
        style={getTotalCellStyle(isWrapped)}
        testID="lap-total"
      >
        {formatElapsedTime(totalMs)}
      </Digits>
    </>
  );
}

function CurrentLapTimes({
  startMs,
  isWrapped,
}: LapLayoutProps & { startMs: number }) {
  const totalMs = useElapsedMs(hundredthsIntervalMs);
  return (
    <LapTimes
      splitMs={Math.max(0, totalMs - startMs)}
      totalMs={totalMs}
      isWrapped={isWrapped}
    />
  );
}

/** The lap in progress, which follows `previousLap`. */
export function CurrentLapRow({
  previousLap,
  isWrapped,
}: LapLayoutProps & { previousLap: Lap }) {
  const colors = useColors();
  return (
    <View
      accessible
      style={[styles.row, { backgroundColor: colors.secondaryContainer }]}
      testID="current-lap"
    >
      <Digits size={fontSize} style={styles.numberCell}>
        {String(previousLap.number + 1)}
      </Digits>
      <CurrentLapTimes startMs={previousLap.totalMs} isWrapped={isWrapped} />
    </View>
  );
}

/** Each new lap recreates every `Lap`, so its fields are separate props, which `memo` compares by value. */
export interface LapRowProps extends Lap, LapLayoutProps {
  /** A prop, because `useTranslation` copies the i18n instance on each mount. */
  t: TFunction;
}

export const LapRow = memo(function CompletedLapRow({
  t,
  isWrapped,
  ...lap
}: LapRowProps) {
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
      {rank ? (
        <View style={styles.numberCell}>
          <Digits size={fontSize}>{String(number)}</Digits>
          <Text variant="labelMedium" style={{ color }}>
            {t(`stopwatch.ranks.${rank}`)}
          </Text>
        </View>
      ) : (
        <Digits size={fontSize} style={styles.numberCell}>
          {String(number)}
        </Digits>
      )}
      <LapTimes
        splitMs={splitMs}
        totalMs={totalMs}
        color={color}
        isWrapped={isWrapped}
      />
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
