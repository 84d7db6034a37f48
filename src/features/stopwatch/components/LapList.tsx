import { useMemo } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { spacing } from "../../../theme/spacing";
import type { Lap } from "../services/laps";
import { CurrentLapRow, LapColumnTitles, LapRow, lapRowHeight } from "./LapRow";

const getLapKey = ({ number }: Lap) => String(number);
const renderLap = ({ item }: { item: Lap }) => <LapRow {...item} />;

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
  const newestFirst = useMemo(() => [...laps].reverse(), [laps]);
  const { fontScale } = useWindowDimensions();
  const [latestLap] = newestFirst;
  if (!latestLap) return null;
  return (
    <FlatList
      data={newestFirst}
      keyExtractor={getLapKey}
      renderItem={renderLap}
      // Known heights allow a jump to any offset. Enlarged text can wrap, so those rows are measured.
      getItemLayout={fontScale <= 1 ? getLapLayout : undefined}
      initialNumToRender={12}
      maxToRenderPerBatch={5}
      windowSize={5}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <LapColumnTitles />
          <CurrentLapRow previousLap={latestLap} />
        </>
      }
      testID="laps"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.base },
});
