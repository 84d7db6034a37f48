import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { ListCell } from "../../../components/ListCell";
import { spacing } from "../../../theme/spacing";
import type { Lap } from "../services/laps";
import {
  CurrentLapRow,
  LapColumnTitles,
  LapRow,
  lapRowHeight,
  type LapRowProps,
} from "./LapRow";

const getLapKey = ({ number }: Lap) => String(number);
const renderLap = ({ item }: { item: LapRowProps }) => <LapRow {...item} />;

/** Below this ratio of window width to font scale, the split and the total do not fit on one line. */
const minScaledWidthForColumns = 240;

/** The column titles and the current lap. */
const headerHeight = 24 + lapRowHeight;

function getLapLayout(_: unknown, index: number) {
  return {
    index,
    length: lapRowHeight,
    offset: headerHeight + index * lapRowHeight,
  };
}

/** Shows `laps` newest first, below the lap in progress. Renders nothing if `laps` is empty. */
export function LapList({ laps }: { laps: Lap[] }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isWrapped = width / fontScale < minScaledWidthForColumns;
  const rows = useMemo(
    () => laps.map((lap) => ({ ...lap, t, isWrapped })).reverse(),
    [laps, t, isWrapped],
  );
  const [latestLap] = rows;
  if (!latestLap) return null;
  return (
    <FlatList
      data={rows}
      keyExtractor={getLapKey}
      renderItem={renderLap}
      CellRendererComponent={ListCell}
      // Known heights allow a jump to any offset. Enlarged text can wrap, so those rows are measured.
      getItemLayout={fontScale <= 1 ? getLapLayout : undefined}
      initialNumToRender={12}
      maxToRenderPerBatch={5}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <LapColumnTitles isWrapped={isWrapped} />
          <CurrentLapRow previousLap={latestLap} isWrapped={isWrapped} />
        </>
      }
      testID="laps"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base },
});
