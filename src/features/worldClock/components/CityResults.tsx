import { memo, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { minuteMs } from "../../../core/time/dates";
import { useFormat } from "../../../hooks/useFormat";
import { spacing } from "../../../theme/spacing";
import { useLocalTime } from "../hooks/useLocalTime";
import type { City } from "../services/cities";
import { CityResult, cityResultHeight } from "./CityResult";

/** Keying by `index` lets a new query update the mounted rows instead of replacing them. */
const getRowKey = (_cityIndex: number, index: number) => String(index);

interface CityResultsProps {
  query: string;
  searchCities(query: string): number[];
  onPick(city: City): void;
}

export const CityResults = memo(function CityResultList({
  query,
  searchCities,
  onPick,
}: CityResultsProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { now } = useLocalTime();
  const windowHeight = useWindowDimensions().height;
  const cityIndexes = useMemo(() => searchCities(query), [searchCities, query]);

  const listRef = useRef<FlatList<number>>(null);
  // The `query` at the last scroll event, or null while the offset is 0.
  const [scrolledQuery, setScrolledQuery] = useState<string | null>(null);
  const isScrolled = scrolledQuery !== null;
  const isOffsetStale = isScrolled && scrolledQuery !== query;
  useEffect(() => {
    if (isOffsetStale)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isOffsetStale]);

  return (
    <FlatList
      ref={listRef}
      data={cityIndexes}
      keyExtractor={getRowKey}
      renderItem={({ item }) => (
        <CityResult
          cityIndex={item}
          locale={i18n.language}
          format={format}
          minuteStart={now - (now % minuteMs)}
          onPick={onPick}
        />
      )}
      // These rows render with the deferred `query`, in slices. React cannot interrupt a later
      // batch, so the other rows wait for a scroll.
      initialNumToRender={Math.ceil(windowHeight / cityResultHeight)}
      windowSize={isScrolled ? 3 : 1}
      maxToRenderPerBatch={4}
      onScroll={({ nativeEvent }) =>
        setScrolledQuery(nativeEvent.contentOffset.y > 0 ? query : null)
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.results}
      ListEmptyComponent={
        <EmptyState
          icon="map-search-outline"
          title={t("worldClock.search.none")}
          body={t("worldClock.search.hint")}
        />
      }
      testID="city-results"
    />
  );
});

const styles = StyleSheet.create({
  results: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
