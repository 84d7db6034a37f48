import { resolveZone } from "@social-clock/contract";
import { memo, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { Row } from "../../../components/Row";
import { useFormat } from "../../../hooks/useFormat";
import { spacing } from "../../../theme/spacing";
import { useLocalTime } from "../hooks/useLocalTime";
import { type City, getCity } from "../services/cities";

interface CityResultProps {
  cityIndex: number;
  locale: string;
  onPick(city: City): void;
}

const CityResult = memo(function CityResultRow({
  cityIndex,
  locale,
  onPick,
}: CityResultProps) {
  const format = useFormat();
  const city = getCity(cityIndex, locale);
  const { zoneTime } = useLocalTime(city.zone);
  const details = [
    city.state,
    city.country,
    resolveZone(city.zone) && format.time(zoneTime),
  ];
  return (
    <Row
      title={city.name}
      description={details.filter(Boolean).join(" · ")}
      onPress={() => onPick(city)}
      testID="city-result"
    />
  );
});

/** At the default font scale. */
const rowHeight = 60;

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
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<FlatList<number>>(null);
  const scrollOffset = useRef(0);
  const cityIndexes = useMemo(() => searchCities(query), [searchCities, query]);
  useEffect(() => {
    if (scrollOffset.current > 0)
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlatList
      ref={listRef}
      data={cityIndexes}
      keyExtractor={getRowKey}
      renderItem={({ item }) => (
        <CityResult cityIndex={item} locale={i18n.language} onPick={onPick} />
      )}
      // These rows render with the deferred `query`, in slices. React cannot interrupt a later batch.
      initialNumToRender={Math.ceil(windowHeight / rowHeight)}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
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
