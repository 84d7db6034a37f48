import { memo, type ReactElement } from "react";
import { FlatList, type FlatListProps, StyleSheet, View } from "react-native";

import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { QuietText } from "./QuietText";
import { SectionTitle } from "./Section";

interface ListSection {
  key: string;
  title?: string;
  note?: string;
  /** The rows are cards of their own, rather than lines on one. */
  apart?: boolean;
  /** Each has a key. A section without any is left out. */
  rows: (ReactElement | false)[];
}

interface SectionItem extends Pick<ListSection, "title" | "note" | "apart"> {
  sectionKey: string;
  row: ReactElement;
  first: boolean;
  last: boolean;
}

function buildItems({ key, rows, ...section }: ListSection): SectionItem[] {
  return rows
    .filter((row) => row !== false)
    .map((row, index, { length }) => ({
      ...section,
      sectionKey: key,
      row,
      first: index === 0,
      last: index === length - 1,
    }));
}

const SectionRow = memo(function SectionRowView({
  title,
  note,
  apart,
  row,
  first,
  last,
}: SectionItem) {
  const card = [
    styles.slice,
    { backgroundColor: useColors().surface },
    first && styles.top,
    last && styles.bottom,
  ];
  return (
    <View style={[styles.line, apart && styles.apart, last && styles.last]}>
      {first && title ? <SectionTitle>{title}</SectionTitle> : null}
      <View style={!apart && card}>{row}</View>
      {last && note ? <QuietText style={styles.note}>{note}</QuietText> : null}
    </View>
  );
});

const getItemKey = ({ sectionKey, row }: SectionItem) =>
  `${sectionKey}/${row.key}`;
const renderItem = ({ item }: { item: SectionItem }) => (
  <SectionRow {...item} />
);

interface SectionedListProps extends Omit<
  FlatListProps<SectionItem>,
  "data" | "renderItem"
> {
  sections: (ListSection | false)[];
}

/** Looks like a column of `Section`s, but mounts only the rows near the screen. */
export function SectionedList({
  sections,
  contentContainerStyle,
  ...list
}: SectionedListProps) {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      maxToRenderPerBatch={3}
      windowSize={5}
      {...list}
      data={sections.flatMap((section) => (section ? buildItems(section) : []))}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.sm,
  },
  line: { gap: spacing.sm },
  apart: { paddingBottom: spacing.sm },
  last: { paddingBottom: spacing.base },
  slice: { overflow: "hidden" },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  note: { marginHorizontal: spacing.xs },
});
