import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { Icon } from "react-native-paper";

import { IconButton } from "../../../components/IconButton";
import { sunrise } from "../../../theme/colors";
import { fontFamily } from "../../../theme/fonts";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/theme";
import { type City, createCitySearch, getCity } from "../services/cities";
import { CityResults } from "./CityResults";

interface CitySearchProps {
  onPick(city: City): void;
}

export function CitySearch({ onPick }: CitySearchProps) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const searchCities = useMemo(createCitySearch, []);
  const [query, setQuery] = useState("");
  // The results and the clear button render at low priority, so the next key press can interrupt them.
  const deferredQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(""), []);

  function pickOnlyMatch() {
    const [firstIndex, secondIndex] = searchCities(query);
    if (firstIndex !== undefined && secondIndex === undefined)
      onPick(getCity(firstIndex, i18n.language));
  }

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <Icon source="magnify" size={24} color={colors.onSurfaceVariant} />
        <TextInput
          role="searchbox"
          aria-label={t("worldClock.search.label")}
          placeholder={t("worldClock.search.label")}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          selectionColor={sunrise}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={pickOnlyMatch}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          style={[styles.input, { color: colors.onSurface }]}
          testID="city-query"
        />
        {deferredQuery !== "" && (
          <IconButton
            icon="close"
            label={t("worldClock.search.clear")}
            onPress={clearQuery}
            testID="city-query-clear"
          />
        )}
      </View>
      <CityResults
        query={deferredQuery}
        searchCities={searchCities}
        onPick={onPick}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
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
});
