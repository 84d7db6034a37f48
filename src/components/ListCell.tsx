import { memo } from "react";
import { type CellRendererProps, View } from "react-native";

function ListCellView({
  style,
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<unknown>) {
  // `View` supports `onFocusCapture`, but its TypeScript props omit it.
  const viewProps = { style, onLayout, onFocusCapture };
  return <View {...viewProps}>{children}</View>;
}

/**
 * A FlatList's `CellRendererComponent` that skips the mounted cells when the list re-renders.
 * It ignores new `children`, so the result of `renderItem` must depend only on `item`.
 */
export const ListCell = memo(
  ListCellView,
  (previous, next) =>
    previous.item === next.item && previous.onLayout === next.onLayout,
);
