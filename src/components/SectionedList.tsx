import type { ReactElement } from "react";
import { FlatList, type FlatListProps, StyleSheet, View } from "react-native";

import { memoise } from "../core/storage/selector";
import { radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/theme";
import { ListCell } from "./ListCell";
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

// An unchanged `row` keeps its item, so that `ListCell` skips it.
const createItem = memoise(
  (
    row: ReactElement,
    sectionKey: string,
    first: boolean,
    last: boolean,
    title?: string,
    note?: string,
    apart?: boolean,
  ): SectionItem => ({ row, sectionKey, first, last, title, note, apart }),
);

function buildItems({ key, rows, title, note, apart }: ListSection) {
  return rows
    .filter((row) => row !== false)
    .map((row, index, { length }) =>
      createItem(
        row,
        key,
        index === 0,
        index === length - 1,
        title,
        note,
        apart,
      ),
    );
}

function SectionRow({ title, note, apart, row, first, last }: SectionItem) {
  const card = [
    { backgroundColor: useColors().surface },
    first && styles.top,
    last && styles.bottom,
  ];
  return (
    <>
      {first && title ? (
        <View style={styles.title}>
          <SectionTitle>{title}</SectionTitle>
        </View>
      ) : null}
      <View
        style={[
          apart ? !last && styles.apart : card,
          last && !note && styles.last,
        ]}
      >
        {row}
      </View>
      {last && note ? <QuietText style={styles.note}>{note}</QuietText> : null}
    </>
  );
}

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
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      {...list}
      data={sections.flatMap((section) => (section ? buildItems(section) : []))}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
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
  title: { marginBottom: spacing.sm },
  apart: { marginBottom: spacing.sm },
  last: { marginBottom: spacing.base },
  top: {
    overflow: "hidden",
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    overflow: "hidden",
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  note: {
    marginTop: spacing.sm,
    marginBottom: spacing.base,
    marginHorizontal: spacing.xs,
  },
});
