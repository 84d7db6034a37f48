import { memo, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, TextInput, View } from "react-native";
import { Icon } from "react-native-paper";

import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
import { useFormat } from "../../../hooks/useFormat";
import { fontFamily } from "../../../theme/fonts";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { useLocalTime } from "../hooks/useLocalTime";
import { type City, cityOf, findCities } from "../services/cities";

interface CityFinderProps {
  onPick(city: City): void;
}

const Result = memo(function CityResult({
  id,
  onPick,
}: CityFinderProps & { id: number }) {
  const { i18n } = useTranslation();
  const city = cityOf(id, i18n.language);
  const time = useFormat().time(useLocalTime(city.zone).there);
  return (
    <Row
      title={city.name}
      description={city.country ? `${city.country} · ${time}` : time}
      onPress={() => onPick(city)}
      testID="city-result"
    />
  );
});

const Results = memo(function CityResults({
  query,
  onPick,
}: CityFinderProps & { query: string }) {
  const { t } = useTranslation();
  const ids = useMemo(() => findCities(query), [query]);
  return (
    <FlatList
      // Each query starts a new list: at the top, and drawing one screenful.
      key={query}
      data={ids}
      keyExtractor={String}
      renderItem={({ item }) => <Result id={item} onPick={onPick} />}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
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

export function CityFinder({ onPick }: CityFinderProps) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState("");
  // The key shows at once. Its results follow, and give way to the next key.
  const searched = useDeferredValue(query);

  function pickOnlyMatch() {
    const [id, another] = findCities(query);
    if (id !== undefined && another === undefined)
      onPick(cityOf(id, i18n.language));
  }

  return (
    <View style={styles.finder}>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <Icon source="magnify" size={24} color={colors.onSurfaceVariant} />
        <TextInput
          role="searchbox"
          aria-label={t("worldClock.search.label")}
          placeholder={t("worldClock.search.label")}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={pickOnlyMatch}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          style={[styles.input, { color: colors.onSurface }]}
          testID="city-query"
        />
        {query !== "" && (
          <IconButton
            icon="close"
            label={t("worldClock.search.clear")}
            onPress={() => setQuery("")}
            testID="city-query-clear"
          />
        )}
      </View>
      <Results query={searched} onPick={onPick} />
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { flex: 1, gap: spacing.sm },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.base,
    paddingLeft: spacing.base,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontFamily: fontFamily.regular,
    fontSize: 16,
  },
  results: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
