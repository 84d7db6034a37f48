import { resolveZone } from "@social-clock/contract";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { Row } from "../../../components/Row";
import { useFormat } from "../../../hooks/useFormat";
import { spacing } from "../../../theme/spacing";
import { useLocalTime } from "../hooks/useLocalTime";
import { type City, getCity } from "../services/cities";

interface CityResultProps {
  cityIndex: number;
  onPick(city: City): void;
}

const CityResult = memo(function CityResultRow({
  cityIndex,
  onPick,
}: CityResultProps) {
  const { i18n } = useTranslation();
  const format = useFormat();
  const city = getCity(cityIndex, i18n.language);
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
  const { t } = useTranslation();
  const cityIndexes = useMemo(() => searchCities(query), [searchCities, query]);
  return (
    <FlatList
      // Remounting resets the scroll offset and limits the first render to `initialNumToRender` rows.
      key={query}
      data={cityIndexes}
      keyExtractor={String}
      renderItem={({ item }) => <CityResult cityIndex={item} onPick={onPick} />}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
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
    />
  );
});

const styles = StyleSheet.create({
  results: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
