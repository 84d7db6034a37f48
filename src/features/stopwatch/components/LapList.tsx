import { useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "../../../theme/spacing";
import type { Lap } from "../services/laps";
import { CurrentLapRow, LapColumnTitles, LapRow } from "./LapRow";

const getLapKey = ({ number }: Lap) => String(number);
const renderLap = ({ item }: { item: Lap }) => <LapRow {...item} />;

/** Shows `laps` newest first, below the lap in progress. Renders nothing if `laps` is empty. */
export function LapList({ laps }: { laps: Lap[] }) {
  const newestFirst = useMemo(() => [...laps].reverse(), [laps]);
  const [latestLap] = newestFirst;
  if (!latestLap) return null;
  return (
    <FlatList
      data={newestFirst}
      keyExtractor={getLapKey}
      renderItem={renderLap}
      initialNumToRender={12}
      windowSize={9}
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
